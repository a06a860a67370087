from pathlib import Path
from uuid import UUID

from flask import Response, jsonify, render_template, request, send_from_directory

from hereabouts.core.api import allow_public_access
from hereabouts.core.context import get_settings
from hereabouts.spots.models import build_share_url
from hereabouts.web import associations, spot_page
from hereabouts.web.pages import create_page_blueprint
from hereabouts.web.snapshot.service import get_snapshot

STATIC_DIRECTORY = Path(__file__).parent / "static"
STATIC_MAX_AGE_SEC = 3600

blueprint = create_page_blueprint("web", __name__)


@blueprint.app_template_global()
def get_contact_email() -> str:
    return get_settings().contact_email


@blueprint.get("/")
@allow_public_access
def show_home_page() -> str:
    return render_template("home.html")


@blueprint.get("/<any(terms, privacy, contact):document_name>", strict_slashes=False)
@allow_public_access
def show_document(document_name: str) -> str:
    return render_template(f"{document_name}.html")


@blueprint.get("/s/", defaults={"link_id": ""})
@blueprint.get("/s/<path:link_id>")
@allow_public_access
def show_spot_page(link_id: str) -> str:
    spot = spot_page.get_public_spot(link_id)
    return render_template(
        "spot.html",
        spot=spot,
        text=spot_page.build_page_text(spot),
        share_url=build_share_url(spot.id),
    )


# Outside `/s/`, because the installed app claims every link under that path.
@blueprint.get("/snapshots/<uuid:spot_id>/<any(light, dark):theme>.webp")
@allow_public_access
def get_map_snapshot(spot_id: UUID, theme: str) -> Response:
    spot = spot_page.get_public_spot(str(spot_id))
    response = Response(get_snapshot(spot.lat, spot.lng, theme), mimetype="image/webp")
    # Revalidation checks that the spot is still live before a browser reuses the image.
    response.headers["Cache-Control"] = "private, no-cache"
    response.add_etag()
    response.make_conditional(request)
    return response


@blueprint.get("/static/<path:file_name>")
@allow_public_access
def get_static_file(file_name: str) -> Response:
    return send_from_directory(STATIC_DIRECTORY, file_name, max_age=STATIC_MAX_AGE_SEC)


@blueprint.get("/.well-known/apple-app-site-association")
@allow_public_access
def get_apple_association() -> Response:
    return jsonify(associations.build_apple_association())


@blueprint.get("/.well-known/assetlinks.json")
@allow_public_access
def get_android_association() -> Response:
    return jsonify(associations.build_android_association())
