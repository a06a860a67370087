"""Route declarations: access level, request validation and the OpenAPI description."""

from collections.abc import Callable, Mapping
from enum import Enum, auto
from functools import wraps
from typing import Any, TypeVar, cast

from flask import request
from flask.typing import RouteCallable
from pydantic import ValidationError
from spectree import Response, SecurityScheme, SpecTree
from spectree.models import SecureType, SecuritySchemeData

from hereabouts.core.errors import ApiError, convert_validation_error
from hereabouts.core.schemas import ErrorSchema, Schema

View = TypeVar("View", bound=Callable[..., Any])
Parameters = TypeVar("Parameters", bound=Schema)

JSON_BODY_MAX_BYTES = 64_000
ERROR_STATUSES = (400, 401, 403, 404, 409, 410, 413, 422, 429, 503)
NO_CONTENT = ("", 204)
NoContent = tuple[str, int]


class Access(Enum):
    PUBLIC = auto()
    SIGNED_IN = auto()
    """A valid token, also before profile setup."""
    MEMBER = auto()
    """A valid token and a profile. This applies to every view that declares nothing else."""


_access_by_view: dict[Callable[..., Any], Access] = {}


def get_view_access(view: Callable[..., Any]) -> Access:
    return _access_by_view.get(view, Access.MEMBER)


def allow_public_access(view: View) -> View:
    """Open a view that is not part of the JSON API, such as an HTML page or a file."""
    _access_by_view[view] = Access.PUBLIC
    return view


def validate_parameters(schema: type[Parameters], values: object) -> Parameters:
    """Raise 422 if `values` do not match `schema`. It is for input that spectree does not read."""
    try:
        return schema.model_validate(values)
    except ValidationError as error:
        raise convert_validation_error(error) from None


def check_request_validation(
    _request: object, _response: object, error: Exception | None, *_context: object
) -> None:
    if isinstance(error, ValidationError):
        raise convert_validation_error(error)


def check_response_validation(
    _request: object, _response: object, error: Exception | None, *_context: object
) -> None:
    if error is not None:
        raise TypeError("the view's response does not match its declared schema") from error


def reject_malformed_json() -> None:
    """Refuse a body that is not a JSON object, which spectree would read as `{}` or skip."""
    try:
        is_object = request.is_json and isinstance(request.get_json(silent=True), dict)
    except RecursionError:
        is_object = False
    if not is_object:
        message = "the body must be a JSON object with Content-Type application/json"
        raise ApiError(422, "invalid_request", message, fields={"body": "json_invalid"})


def pass_delete_body(view: Callable[..., object]) -> Callable[..., object]:
    """Validate the `json` parameter of a DELETE, which spectree describes but does not read."""

    @wraps(view)
    def call_view(**parameters: object) -> object:
        if request.method == "DELETE":
            parameters["json"] = validate_parameters(view.__annotations__["json"], request.json)
        return view(**parameters)

    return call_view


api_description = SpecTree(
    "flask",
    title="Hereabouts API",
    version="1",
    mode="strict",
    annotations=True,
    before=check_request_validation,
    after=check_response_validation,
    validation_error_model=ErrorSchema,
    naming_strategy=lambda model: model.__name__.removesuffix("Schema"),
    nested_naming_strategy=lambda _parent, child: child.removesuffix("Schema"),
    security_schemes=[
        SecurityScheme(name="token", data=SecuritySchemeData(type=SecureType.HTTP, scheme="bearer"))
    ],
)


class UnvalidatedResponse(Response):
    """Describes its schemas in OpenAPI, but gives spectree none to validate a body against."""

    def find_model(self, code: int) -> None:
        return None


def api_endpoint(
    responses: Mapping[int, type[Schema] | None],
    *,
    access: Access = Access.MEMBER,
    is_response_validated: bool = True,
) -> Callable[[Callable[..., object]], RouteCallable]:
    """Validate the view's `json`, `query` or `form` parameter, and describe it in OpenAPI.

    `responses` maps each success status to its schema. A view that returns finished JSON text can
    turn off `is_response_validated`, so that the text is not parsed again.
    """
    schemas = dict.fromkeys(ERROR_STATUSES, ErrorSchema) | dict(responses)
    response_type = Response if is_response_validated else UnvalidatedResponse

    def decorate_view(view: Callable[..., object]) -> RouteCallable:
        has_json_body = "json" in view.__annotations__
        validated_view = api_description.validate(
            resp=response_type(**{f"HTTP_{status}": schemas[status] for status in sorted(schemas)}),
            security=None if access is Access.PUBLIC else {"token": []},
            operation_id=view.__name__,
        )(pass_delete_body(view) if has_json_body else view)

        @wraps(validated_view)
        def call_view(**path_parameters: object) -> object:
            if has_json_body:
                reject_malformed_json()
            return validated_view(**path_parameters)

        _access_by_view[call_view] = access
        return cast(RouteCallable, call_view)

    return decorate_view
