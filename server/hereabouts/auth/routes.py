from flask import Blueprint, request

from hereabouts.auth import codes, service
from hereabouts.auth.guard import get_viewer
from hereabouts.auth.schemas import (
    CodeRequest,
    CodeVerificationRequest,
    SignInSchema,
    SocialSignInRequest,
)
from hereabouts.auth.social.service import sign_in_with_provider
from hereabouts.core.api import NO_CONTENT, Access, NoContent, api_endpoint

blueprint = Blueprint("auth", __name__)


@blueprint.post("/auth/code")
@api_endpoint({204: None}, access=Access.PUBLIC)
def send_sign_in_code(json: CodeRequest) -> NoContent:
    """E-mail a sign-in code. The answer does not reveal whether the account exists."""
    codes.send_code(json.email, codes.CodePurpose.SIGN_IN, request.remote_addr)
    return NO_CONTENT


@blueprint.post("/auth/verify")
@api_endpoint({200: SignInSchema}, access=Access.PUBLIC)
def verify_sign_in_code(json: CodeVerificationRequest) -> SignInSchema:
    """Exchange an e-mailed code for a token."""
    return service.sign_in_with_code(json.email, json.code)


@blueprint.post("/auth/social")
@api_endpoint({200: SignInSchema}, access=Access.PUBLIC)
def verify_social_credential(json: SocialSignInRequest) -> SignInSchema:
    """Exchange a Google or Apple ID token for a token."""
    return sign_in_with_provider(json)


@blueprint.delete("/auth/session")
@api_endpoint({204: None}, access=Access.SIGNED_IN)
def sign_out() -> NoContent:
    """Revoke the request's token."""
    service.sign_out(get_viewer().sign_in_id)
    return NO_CONTENT
