"""Follows, reactions and comments, and the notifications that they cause."""

from collections.abc import Callable, Mapping
from datetime import datetime, timedelta
from itertools import permutations
from random import Random
from uuid import UUID

from sqlalchemy import select, update

from hereabouts.comments.schemas import CommentRequest
from hereabouts.comments.service import create_comment
from hereabouts.core.database import db
from hereabouts.notifications.models import Notification
from hereabouts.reactions.models import ReactionValue
from hereabouts.reactions.service import set_reaction
from hereabouts.relationships.follows import follow_user
from hereabouts.spots.models import Spot, SpotStatus
from hereabouts.users.models import User

MAIN_HANDLE = "trail_ana"
INACTIVE_HANDLE = "slowsam"
"""Follows nobody and never reacts, so that the empty states can be seen."""
MAIN_UNFOLLOWED_HANDLES = {"transit.v", "travel_light"}
FOLLOW_PROBABILITY = 0.5
DISLIKE_PROBABILITY = 0.1
READ_AGE = timedelta(hours=6)

COMMENT_TEXTS = [
    "Adding this to Sunday's walk.",
    "What time did you get there?",
    "That light!",
    "I walked past here last week and missed it completely.",
    "Was it busy?",
    "Saving this one for the next trip.",
    "Worth the early start 👏",
    "¡Qué bonito!",
    "How close could you get?",
    "Been meaning to go for years. Is it an easy walk from the nearest stop, or should I bike?",
]

MAIN_ACCOUNT_SCRIPTED_PERIOD = timedelta(days=7)
# The age, actor and comment of each latest event on the main account's spots. None is a like.
MAIN_ACCOUNT_EVENTS = [
    (timedelta(hours=1), "birdlines", "Adding this to Sunday's walk."),
    (timedelta(hours=2), "travel_light", None),
    (timedelta(hours=5), "transit.v", None),
    (timedelta(days=2), "northbound", "Which trail is this?"),
    (timedelta(days=3), "tramtales", None),
    (timedelta(days=5), "birdlines", None),
]

SetTime = Callable[[datetime], None]


def seed_follows(
    user_ids: Mapping[str, UUID], now: datetime, set_time: SetTime, random: Random
) -> None:
    for follower, followee in permutations(user_ids, 2):
        if follower == MAIN_HANDLE:
            is_following = followee not in MAIN_UNFOLLOWED_HANDLES
        else:
            is_following = followee == MAIN_HANDLE or random.random() < FOLLOW_PROBABILITY
        if is_following:
            set_time(now - timedelta(days=random.uniform(1, 200)))
            follow_user(user_ids[follower], user_ids[followee])


def seed_spot_activity(
    spot: Spot, actor_ids: list[UUID], end_time: datetime, set_time: SetTime, random: Random
) -> None:
    """Add reactions and comments in the two days after the spot, and not after `end_time`."""
    period = min(end_time - spot.created_at, timedelta(days=2))
    for actor_id in random.sample(actor_ids, random.choice([0, 0, 1, 1, 2, 3, 7])):
        set_time(spot.created_at + period * random.random())
        is_dislike = random.random() < DISLIKE_PROBABILITY
        set_reaction(actor_id, spot.id, ReactionValue.DISLIKE if is_dislike else ReactionValue.LIKE)
    for text in random.sample(COMMENT_TEXTS, random.choice([0, 0, 0, 0, 0, 1, 3])):
        set_time(spot.created_at + period * random.random())
        create_comment(random.choice(actor_ids), spot.id, CommentRequest(text=text))


def seed_main_account_events(
    user_ids: Mapping[str, UUID], newest_spots: list[Spot], now: datetime, set_time: SetTime
) -> None:
    for age, actor_handle, comment_text in MAIN_ACCOUNT_EVENTS:
        set_time(now - age)
        spot = next(spot for spot in newest_spots if spot.created_at < now - age)
        if comment_text is None:
            set_reaction(user_ids[actor_handle], spot.id, ReactionValue.LIKE)
        else:
            create_comment(user_ids[actor_handle], spot.id, CommentRequest(text=comment_text))


def seed_social_activity(user_ids: Mapping[str, UUID], now: datetime, set_time: SetTime) -> None:
    random = Random(1)
    # The events are in the past, so the worker must not push them when it starts.
    db.session.execute(update(User).values(notify_enabled=False))
    active_ids = {handle: user_ids[handle] for handle in user_ids if handle != INACTIVE_HANDLE}
    seed_follows(active_ids, now, set_time, random)

    spots = db.session.scalars(
        select(Spot).filter_by(status=SpotStatus.LIVE).order_by(Spot.created_at.desc())
    ).all()
    main_spots = [spot for spot in spots if spot.author_id == user_ids[MAIN_HANDLE]]
    seed_main_account_events(user_ids, main_spots, now, set_time)
    for spot in spots:
        if spot in main_spots and spot.created_at > now - MAIN_ACCOUNT_SCRIPTED_PERIOD:
            continue
        actor_ids = [user_id for user_id in active_ids.values() if user_id != spot.author_id]
        seed_spot_activity(spot, actor_ids, now, set_time, random)

    db.session.execute(
        update(Notification).where(Notification.created_at < now - READ_AGE).values(is_read=True)
    )
    db.session.execute(update(User).values(notify_enabled=True))
