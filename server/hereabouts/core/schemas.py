"""The base class and the field types that request and response schemas share."""

from typing import Annotated, Any, Literal

from pydantic import BaseModel, BeforeValidator, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


def reject_null_character(value: Any) -> Any:
    if isinstance(value, str) and "\x00" in value:
        raise ValueError("text must not contain U+0000")
    return value


def constrain_text(min_length: int, max_length: int) -> StringConstraints:
    """Limit the number of Unicode code points, counted after trimming."""
    return StringConstraints(strip_whitespace=True, min_length=min_length, max_length=max_length)


# PostgreSQL cannot store U+0000. Usage: `Annotated[str, constrain_text(0, 160), StorableText]`.
StorableText = BeforeValidator(reject_null_character)

NonEmptyToken = Annotated[str, constrain_text(1, 8192), StorableText]


class ErrorSchema(Schema):
    """`code` is stable. `fields` maps the name of each invalid field to its own code."""

    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    code: str
    message: str
    fields: dict[str, str] | None = None


class HealthSchema(Schema):
    status: Literal["ok"]
