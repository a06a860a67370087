"""A spam account that the main account has reported twice and blocked. It has no spots."""

from collections.abc import Mapping
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from dev.seed.social import MAIN_HANDLE, SetTime
from hereabouts.auth.service import get_or_create_account_id
from hereabouts.comments.schemas import CommentRequest
from hereabouts.comments.service import create_comment
from hereabouts.core.database import db
from hereabouts.moderation.actions import AuditDetails, resolve_report
from hereabouts.moderation.models import ReasonCode, ReportOutcome, SubjectType
from hereabouts.moderation.reports import create_report
from hereabouts.moderation.schemas import ReportRequest
from hereabouts.relationships.blocks import block_user
from hereabouts.spots.models import Spot, SpotStatus
from hereabouts.users.schemas import ProfileSetupRequest
from hereabouts.users.service import create_profile

SPAM_PROFILE = ProfileSetupRequest(
    handle="get_followers_4u",
    display_name="Followers For You",
    bio="10,000 followers overnight. Ask me how.",
    accepted_terms=True,
)


def seed_moderation(user_ids: Mapping[str, UUID], now: datetime, set_time: SetTime) -> None:
    main_id = user_ids[MAIN_HANDLE]
    set_time(now - timedelta(days=9))
    spammer_id = create_profile(get_or_create_account_id("offers@example.com"), SPAM_PROFILE).id
    oldest_spot_id = db.session.scalars(
        select(Spot.id).filter_by(status=SpotStatus.LIVE).order_by(Spot.created_at).limit(1)
    ).one()
    comment = create_comment(spammer_id, oldest_spot_id, CommentRequest(text="Followers for sale!"))
    comment_report = ReportRequest(
        subject_type=SubjectType.COMMENT, subject_id=comment.id, reason_code=ReasonCode.SPAM
    )
    comment_report_id = create_report(main_id, comment_report)

    set_time(now - timedelta(days=8))
    resolve_report(comment_report_id, ReportOutcome.CONTENT_REMOVED, AuditDetails("seed"))

    set_time(now - timedelta(hours=20))
    user_report = ReportRequest(
        subject_type=SubjectType.USER,
        subject_id=spammer_id,
        reason_code=ReasonCode.HARASSMENT,
        note="Keeps coming back after I said no.",
    )
    create_report(main_id, user_report)
    block_user(main_id, spammer_id)
