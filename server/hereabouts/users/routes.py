from flask import Blueprint

from hereabouts.auth.guard import get_viewer
from hereabouts.core.api import Access, api_endpoint, validate_parameters
from hereabouts.users import handles, service
from hereabouts.users.schemas import (
    HandleAvailabilitySchema,
    HandleRequest,
    OwnUserSchema,
    ProfileSetupRequest,
    ProfileUpdateRequest,
)

blueprint = Blueprint("users", __name__)


@blueprint.get("/handles/<handle>")
@api_endpoint({200: HandleAvailabilitySchema}, access=Access.SIGNED_IN)
def check_handle(handle: str) -> HandleAvailabilitySchema:
    """Tell whether the viewer can take a handle."""
    parameters = validate_parameters(HandleRequest, {"handle": handle})
    is_available = handles.is_handle_available(parameters.handle, get_viewer().id)
    return HandleAvailabilitySchema(is_available=is_available)


@blueprint.post("/me")
@api_endpoint({201: OwnUserSchema}, access=Access.SIGNED_IN)
def create_profile(json: ProfileSetupRequest) -> tuple[OwnUserSchema, int]:
    """Complete profile setup."""
    return OwnUserSchema.model_validate(service.create_profile(get_viewer().id, json)), 201


@blueprint.get("/me")
@api_endpoint({200: OwnUserSchema})
def get_own_user() -> OwnUserSchema:
    """Return the viewer's profile and settings."""
    return OwnUserSchema.model_validate(service.get_own_user(get_viewer().id))


@blueprint.patch("/me")
@api_endpoint({200: OwnUserSchema})
def update_profile(json: ProfileUpdateRequest) -> OwnUserSchema:
    """Change the viewer's profile or settings."""
    return OwnUserSchema.model_validate(service.update_profile(get_viewer().id, json))
