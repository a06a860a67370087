"""Account deletion and the export download, for users without the app.

The forms need no CSRF token: they use no cookie, and the e-mailed code is the only credential.
"""

from uuid import UUID

from flask import Response, make_response, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue

from hereabouts.account_data import deletion, exports
from hereabouts.auth.codes import CODE_LIFETIME_MINUTES, CodePurpose, send_code
from hereabouts.auth.schemas import CodeRequest, CodeVerificationRequest
from hereabouts.core.api import allow_public_access, validate_parameters
from hereabouts.core.errors import ApiError
from hereabouts.web.pages import create_page_blueprint

blueprint = create_page_blueprint("account_pages", __name__)


def render_form(template_name: str, error: ApiError | None = None) -> Response:
    page = render_template(
        template_name,
        email=request.form.get("email", "").strip(),
        error=error,
        code_lifetime_minutes=CODE_LIFETIME_MINUTES,
    )
    return make_response(page, error.status, error.headers) if error else make_response(page)


@blueprint.get("/delete-account", strict_slashes=False)
@allow_public_access
def show_deletion_page() -> Response:
    return render_form("deletion/email.html")


@blueprint.get("/delete-account/confirm")
@allow_public_access
def redirect_to_deletion_page() -> ResponseReturnValue:
    """A restored browser tab requests the form's target with GET."""
    return redirect(url_for(".show_deletion_page"))


@blueprint.post("/delete-account")
@allow_public_access
def send_deletion_code() -> Response:
    """Every address gets a code, so the page does not reveal whether it has an account."""
    try:
        form = validate_parameters(CodeRequest, request.form.to_dict())
        send_code(form.email, CodePurpose.DELETE_ACCOUNT, request.remote_addr)
    except ApiError as error:
        return render_form("deletion/email.html", error)
    return render_form("deletion/code.html")


@blueprint.post("/delete-account/confirm")
@allow_public_access
def confirm_deletion() -> Response | str:
    try:
        form = validate_parameters(CodeVerificationRequest, request.form.to_dict())
        is_deleted = deletion.delete_account_with_code(form.email, form.code)
    except ApiError as error:
        return render_form("deletion/code.html", error)
    return render_template("deletion/result.html", email=form.email, is_deleted=is_deleted)


@blueprint.get("/exports/<uuid:export_id>")
@allow_public_access
def download_export(export_id: UUID) -> Response:
    return exports.build_download_response(export_id, request.args.get("signature", ""))
