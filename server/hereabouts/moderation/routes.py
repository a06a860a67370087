from flask import Blueprint

from hereabouts.auth.guard import get_viewer
from hereabouts.core.api import api_endpoint
from hereabouts.core.pagination import PageQuery
from hereabouts.moderation import queries, reports
from hereabouts.moderation.schemas import ReportPage, ReportRequest, ReportSchema

blueprint = Blueprint("moderation", __name__)


@blueprint.post("/reports")
@api_endpoint({201: ReportSchema})
def create_report(json: ReportRequest) -> tuple[ReportSchema, int]:
    """Report a spot, comment or user. A reported spot or comment is hidden from the viewer."""
    return queries.get_report(reports.create_report(get_viewer().id, json)), 201


@blueprint.get("/me/reports")
@api_endpoint({200: ReportPage})
def list_own_reports(query: PageQuery) -> ReportPage:
    """List the viewer's reports with their outcome, newest first."""
    return queries.list_own_reports(get_viewer().id, query.cursor)
