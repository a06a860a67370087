"""The files with which iOS and Android verify that the app may open share links."""

from werkzeug.exceptions import NotFound

from hereabouts.core.context import get_settings

ANDROID_APPLICATION_ID = "app.hereabouts"


def build_apple_association() -> dict[str, object]:
    settings = get_settings()
    if settings.apple_team_id is None:
        raise NotFound("APPLE_TEAM_ID is not set")
    app_id = f"{settings.apple_team_id}.{settings.apple_client_id}"
    details = {"appIDs": [app_id], "components": [{"/": "/s/*"}]}
    return {"applinks": {"details": [details]}}


def build_android_association() -> list[dict[str, object]]:
    """The paths are declared by the intent filter in the app's manifest."""
    fingerprints = get_settings().android_certificate_fingerprints
    if fingerprints is None:
        raise NotFound("ANDROID_CERTIFICATE_FINGERPRINTS is not set")
    target = {
        "namespace": "android_app",
        "package_name": ANDROID_APPLICATION_ID,
        "sha256_cert_fingerprints": fingerprints.upper().replace(",", " ").split(),
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
