from flask import Blueprint, current_app
from sqlalchemy import select

from hereabouts.core.api import NO_CONTENT, Access, NoContent, api_endpoint
from hereabouts.core.database import db
from hereabouts.core.redis_client import get_redis, guard_redis_call
from hereabouts.core.schemas import HealthSchema

blueprint = Blueprint("core", __name__)


@blueprint.get("/ping")
@api_endpoint({204: None}, access=Access.PUBLIC)
def answer_ping() -> NoContent:
    """Answer the app's reachability probe without checking any dependency."""
    return NO_CONTENT


@blueprint.get("/health")
@api_endpoint({200: HealthSchema}, access=Access.PUBLIC)
def check_health() -> HealthSchema:
    """Answer 200 if PostgreSQL and Redis answer, and 503 otherwise."""
    db.session.execute(select(1))
    with guard_redis_call():
        get_redis(current_app).ping()
    return HealthSchema(status="ok")
