"""Seeded requests, generated from `openapi.json`, get no 5xx and only described responses."""

from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from hereabouts.core.pagination import encode_cursor
from hereabouts.settings import RateLimits
from tests.support.moderation import send_report
from tests.support.social import block_user, follow_user, send_comment, send_reaction

EXAMPLE_COUNT = 12
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
API_SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")
# Otherwise a quarter of the cases only omit the token, which test_authentication.py covers.
API_SCHEMA.config.generation.update(with_security_parameters=False)
OPERATIONS = [result.ok() for result in API_SCHEMA.get_all_operations()]


@pytest.fixture
def real_values(ana, ben, cara, spot, post_spot, upload_photo):
    """Existing values by parameter name. Random ones alone would stop at 404 or 422."""
    other_spot = post_spot(ben)
    follow_user(ana, ben)
    follow_user(ben, ana)
    block_user(ana, cara)
    send_reaction(ben, spot, "like")
    send_report(ana, "user", cara.id)
    spot_ids = [other_spot["id"], spot["id"]]
    comment_ids = [send_comment(ben, item).json["id"] for item in (spot, other_spot)]
    user_ids = [ben.id, ana.id, cara.id]
    media_ids = [upload_photo(member)["id"] for member in (ana, ben)]
    return {
        "spot_id": spot_ids,
        "comment_id": comment_ids,
        "user_id": user_ids,
        "subjectId": [*spot_ids, *comment_ids, *user_ids],
        "mediaId": media_ids,
        "photoMediaId": media_ids,
        "ids": [[item["id"] for item in ana.get("/notifications").json["items"]]],
        "geohashes": [spot["geohash"][:4]],
        "bbox": ["-88,41,-87,42"],
        "cursor": [encode_cursor([spot["createdAt"], spot["id"]])],
        "q": ["bird"],
        "handle": ["birdlines"],
    }


@st.composite
def generate_cases(draw, operation, real_values):
    case = draw(st.one_of([operation.as_strategy(generation_mode=mode) for mode in GenerationMode]))
    for parameters in (case.path_parameters, case.query, case.body):
        for name in sorted(real_values.keys() & parameters) if isinstance(parameters, dict) else []:
            parameters[name] = draw(st.sampled_from([*real_values[name], parameters[name]]))
    return case


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_operation_conforms(app, settings, ana, real_values, operation):
    settings.rate_limit = RateLimits(**dict.fromkeys(RateLimits.model_fields, "1000/second"))

    @hypothesis_settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    @given(generate_cases(operation, real_values))
    def send_request(case):
        response = case.call(app=app, headers={"Authorization": f"Bearer {ana.token}"})
        case.validate_response(response, checks=CHECKS)

    send_request()
