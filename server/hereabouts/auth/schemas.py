from typing import Annotated, Any

from pydantic import BeforeValidator, EmailStr, StringConstraints

from hereabouts.auth.models import SocialProvider
from hereabouts.core.schemas import NonEmptyToken, Schema
from hereabouts.core.text import simplify_characters
from hereabouts.users.schemas import OwnUserSchema


def normalize_email(value: Any) -> Any:
    return value.strip().lower() if isinstance(value, str) else value


def clean_typed_email(value: Any) -> Any:
    if not isinstance(value, str):
        return value
    # A Turkish keyboard capitalises "i" as U+0130, whose lower case keeps a combining dot.
    return simplify_characters(value).lower().replace("i\u0307", "i")


def remove_code_separators(value: Any) -> Any:
    return "".join(value.replace("-", " ").split()) if isinstance(value, str) else value


EmailAddress = Annotated[EmailStr, BeforeValidator(normalize_email)]
# Only for an address that a code then verifies: a provider's claim must not match a similar one.
TypedEmailAddress = Annotated[EmailAddress, BeforeValidator(clean_typed_email)]
Code = Annotated[
    str, StringConstraints(pattern=r"^[0-9]{6}$"), BeforeValidator(remove_code_separators)
]


class CodeRequest(Schema):
    email: TypedEmailAddress


class CodeVerificationRequest(CodeRequest):
    code: Code


class SocialSignInRequest(Schema):
    """Apple needs `authorizationCode`, and `nonce`, whose SHA-256 digest is the token's claim."""

    provider: SocialProvider
    id_token: NonEmptyToken
    nonce: NonEmptyToken | None = None
    authorization_code: NonEmptyToken | None = None


class SignInSchema(Schema):
    """`user` is null before profile setup."""

    token: str
    user: OwnUserSchema | None
