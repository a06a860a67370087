from celery import shared_task

from hereabouts.auth import codes, sign_ins
from hereabouts.auth.social import refresh_tokens


@shared_task(name="auth.disconnect_sockets")
def disconnect_sockets(*socket_ids: str) -> None:
    sign_ins.disconnect_sockets(*socket_ids)


@shared_task(name="auth.delete_expired_credentials")
def delete_expired_credentials() -> None:
    codes.delete_expired_codes()
    sign_ins.revoke_expired_sign_ins()


@shared_task(name="auth.revoke_refresh_token")
def revoke_refresh_token(encrypted_token: str) -> None:
    refresh_tokens.revoke_refresh_token(encrypted_token)
