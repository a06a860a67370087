from uuid import UUID, uuid4

from sqlalchemy import delete

from hereabouts.auth.accounts import lock_account
from hereabouts.auth.models import Account, SocialIdentity, SocialProvider
from hereabouts.auth.schemas import SignInSchema, SocialSignInRequest
from hereabouts.auth.service import get_or_create_account_id, start_sign_in
from hereabouts.auth.social.refresh_tokens import fetch_encrypted_refresh_token
from hereabouts.core.context import get_current_time, get_integrations
from hereabouts.core.database import acquire_advisory_lock, db
from hereabouts.core.errors import ApiError
from hereabouts.core.integrations import SocialClaims
from hereabouts.core.jobs import enqueue_job


def sign_in_with_provider(request: SocialSignInRequest) -> SignInSchema:
    verifier = get_integrations().social_verifiers.get(request.provider)
    if verifier is None:
        message = f"provider {request.provider} is not configured on this server"
        raise ApiError(422, "provider_not_configured", message)
    # Both calls reach the provider, so they precede the transaction.
    claims = verifier.verify_token(request.id_token, request.nonce)
    encrypted_token = fetch_encrypted_refresh_token(request, claims.subject)

    identity = find_identity(request.provider, claims) or create_identity(request.provider, claims)
    identity.encrypted_refresh_token = encrypted_token
    return start_sign_in(identity.account_id)


def find_identity(provider: SocialProvider, claims: SocialClaims) -> SocialIdentity | None:
    # An identity has no row to lock before its first sign-in.
    acquire_advisory_lock(f"{provider}:{claims.subject}")
    identity = db.session.get(SocialIdentity, (provider, claims.subject))
    if identity is None:
        return None
    account = lock_account(identity.account_id)
    if account is None or account.is_deleted:
        # A deletion committed during the wait, and removed the identity.
        db.session.expunge(identity)
        return None
    return identity


def create_identity(provider: SocialProvider, claims: SocialClaims) -> SocialIdentity:
    if claims.verified_email is None:
        account_id = uuid4()
        db.session.add(Account(id=account_id, created_at=get_current_time()))
        db.session.flush()
    else:
        account_id = get_or_create_account_id(claims.verified_email)
    identity = SocialIdentity(provider=provider, subject=claims.subject, account_id=account_id)
    db.session.add(identity)
    return identity


def remove_identities(account_id: UUID) -> None:
    """Each revocation is its own job, so that an outage at Apple delays nothing else."""
    encrypted_tokens = db.session.scalars(
        delete(SocialIdentity)
        .filter_by(account_id=account_id)
        .returning(SocialIdentity.encrypted_refresh_token)
    ).all()
    for encrypted_token in filter(None, encrypted_tokens):
        enqueue_job("auth.revoke_refresh_token", encrypted_token)
