from typing import Annotated, Any

from pydantic import BeforeValidator, EmailStr, StringConstraints

from hereabouts.auth.models import SocialProvider
from hereabouts.core.schemas import NonEmptyToken, Schema
from hereabouts.users.schemas import OwnUserSchema


def normalize_email(value: Any) -> Any:
    return value.strip().lower() if isinstance(value, str) else value


def remove_code_separators(value: Any) -> Any:
    return "".join(value.replace("-", " ").split()) if isinstance(value, str) else value


EmailAddress = Annotated[EmailStr, BeforeValidator(normalize_email)]
Code = Annotated[
    str, StringConstraints(pattern=r"^[0-9]{6}$"), BeforeValidator(remove_code_separators)
]


class CodeRequest(Schema):
    email: EmailAddress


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
