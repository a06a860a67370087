"""The viewer's own profile."""

from uuid import UUID

from hereabouts.auth.accounts import lock_active_account
from hereabouts.core.context import get_current_time
from hereabouts.core.database import db
from hereabouts.core.errors import ApiError
from hereabouts.media.attachments import attach_media, remove_media
from hereabouts.media.models import MediaType
from hereabouts.users.handles import change_handle, reserve_handle
from hereabouts.users.locks import lock_viewer
from hereabouts.users.models import User
from hereabouts.users.schemas import ProfileSetupRequest, ProfileUpdateRequest


def get_own_user(viewer_id: UUID) -> User:
    return db.session.get_one(User, viewer_id)


def create_profile(account_id: UUID, request: ProfileSetupRequest) -> User:
    # The lock serialises concurrent setups of one account.
    lock_active_account(account_id)
    if db.session.get(User, account_id) is not None:
        raise ApiError(409, "profile_exists", "the account already has a profile")

    reserve_handle(request.handle, account_id)
    user = User(
        id=account_id,
        handle=request.handle,
        display_name=request.display_name,
        bio=request.bio,
        created_at=get_current_time(),
    )
    replace_photo(user, request.photo_media_id)
    db.session.add(user)
    db.session.flush()
    return user


def update_profile(viewer_id: UUID, request: ProfileUpdateRequest) -> User:
    user = lock_viewer(viewer_id)
    if request.handle is not None and request.handle != user.handle:
        change_handle(user, request.handle)
    if request.display_name is not None:
        user.display_name = request.display_name
    if request.bio is not None:
        user.bio = request.bio
    if request.notify_enabled is not None:
        user.notify_enabled = request.notify_enabled
    if "photo_media_id" in request.model_fields_set:
        replace_photo(user, request.photo_media_id)
    return user


def replace_photo(user: User, media_id: UUID | None) -> None:
    if media_id == user.photo_media_id:
        return
    if media_id is not None and attach_media(media_id, user.id).media_type is not MediaType.PHOTO:
        raise ApiError(
            422,
            "invalid_request",
            f"photoMediaId {media_id} is not a photo",
            fields={"photoMediaId": "photo_required"},
        )
    if user.photo_media_id is not None:
        remove_media(user.photo_media_id)
    user.photo_media_id = media_id
