"""What every HTML page shares: the security headers and the error pages."""

from flask import Blueprint, Response, make_response, render_template

from hereabouts.core.errors import convert_exception

SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; img-src 'self'; media-src 'self'; style-src 'self'; font-src 'self'; "
        "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
    "Cross-Origin-Opener-Policy": "same-origin",
    "Permissions-Policy": "camera=(), microphone=(), geolocation=()",
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
    "X-Frame-Options": "DENY",
    "X-Robots-Tag": "noindex",
}


def add_security_headers(response: Response) -> Response:
    response.headers.update(SECURITY_HEADERS)
    # A cached page would outlive its spot, or show a form's values to the next user.
    response.headers.setdefault("Cache-Control", "no-store")
    return response


def render_error_page(exception: Exception) -> Response:
    error = convert_exception(exception)
    return make_response(render_template("error.html", error=error), error.status, error.headers)


def create_page_blueprint(name: str, import_name: str) -> Blueprint:
    """Create a blueprint for pages that extend `base.html`, from its package's `templates/`."""
    blueprint = Blueprint(name, import_name, template_folder="templates")
    blueprint.after_request(add_security_headers)
    blueprint.register_error_handler(Exception, render_error_page)
    return blueprint
