import json
from pathlib import Path
from uuid import UUID

from dev.seed.captures import Capture, CaptureLibrary
from hereabouts.auth.service import get_or_create_account_id
from hereabouts.users.schemas import ProfileSetupRequest
from hereabouts.users.service import create_profile

ACCOUNTS_PATH = Path(__file__).parents[1] / "accounts.json"

PROFILE_PHOTO_BY_HANDLE = {
    "trail_ana": "red_panda",
    "birdlines": "kingfisher",
    "northbound": "penguin",
    "travel_light": "butterfly",
    "transit.v": "sunset",
    "jose.fotos": "horse",
    "priya_walks": "hawa_mahal",
    "kofi_outside": "meerkats",
    "lakefront.mei": "kitten",
    "omar_sands": "nubian_ibex",
}


def seed_accounts(library: CaptureLibrary) -> dict[str, UUID]:
    """Return each user's id by handle."""
    user_ids = {}
    for account in json.loads(ACCOUNTS_PATH.read_text(encoding="utf-8")):
        account_id = get_or_create_account_id(account["email"])
        request = ProfileSetupRequest.model_validate(account | {"acceptedTerms": True})
        if photo_name := PROFILE_PHOTO_BY_HANDLE.get(request.handle):
            request.photo_media_id = library.upload(account_id, Capture(photo_name))
        create_profile(account_id, request)
        user_ids[request.handle] = account_id
    return user_ids
