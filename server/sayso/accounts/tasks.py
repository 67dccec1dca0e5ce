"""Periodic clean-up of accounts and their credentials."""

from datetime import timedelta

from sqlalchemy import delete, select, update

from sayso.accounts.models import DeletedAccount
from sayso.adapters.apple import AppleUnavailableError
from sayso.adapters.files import get_user_key, list_user_ids
from sayso.auth.models import DeviceSession, SignInCode
from sayso.auth.sessions import hash_user_id
from sayso.core.clock import get_current_time
from sayso.core.jobs import Job
from sayso.core.rate_limits import RateLimitCounter
from sayso.core.runtime import Runtime

REVOKE_APPLE_TOKENS = "accounts.revoke_apple_tokens"

CLEAN_UP_INTERVAL = timedelta(hours=1)
# For this long an expired code is reported as expired rather than wrong.
EXPIRED_CODE_RETENTION = timedelta(hours=1)
RECENT_DELETION_PERIOD = timedelta(days=7)


def delete_expired_credentials(runtime: Runtime) -> None:
    now = get_current_time()
    with runtime.transaction() as session:
        session.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at < now))
        session.execute(delete(DeviceSession).where(DeviceSession.expires_at < now))
        session.execute(
            delete(SignInCode).where(SignInCode.expires_at < now - EXPIRED_CODE_RETENTION)
        )


def delete_files_of_deleted_accounts(runtime: Runtime) -> None:
    """Remove what a crash during deletion, or an upload that raced with it, left behind."""
    is_recent = DeletedAccount.deleted_at > get_current_time() - RECENT_DELETION_PERIOD
    with runtime.transaction() as session:
        digests = set(session.scalars(select(DeletedAccount.user_id_digest).where(is_recent)))
    if not digests:
        return
    files = runtime.adapters.files
    for user_id in list_user_ids(files):
        if hash_user_id(user_id) in digests:
            files.delete_directory(get_user_key(user_id))


def revoke_apple_tokens(runtime: Runtime) -> None:
    """Apple requires that deleting an account revokes its Sign in with Apple authorization."""
    apple_client = runtime.adapters.apple_client
    if apple_client is None:
        return
    token_column = DeletedAccount.apple_refresh_token
    with runtime.transaction() as session:
        tokens = session.scalars(select(token_column).where(token_column.is_not(None))).all()
    has_failure = False
    for token in filter(None, tokens):
        try:
            apple_client.revoke_token(token)
        except AppleUnavailableError:
            # A token that Apple keeps refusing must not block the others.
            has_failure = True
            continue
        with runtime.transaction() as session:
            session.execute(
                update(DeletedAccount).where(token_column == token).values(apple_refresh_token=None)
            )
    if has_failure:
        raise AppleUnavailableError


JOBS = [
    Job("accounts.delete_expired_credentials", delete_expired_credentials, CLEAN_UP_INTERVAL),
    Job("accounts.delete_files", delete_files_of_deleted_accounts, CLEAN_UP_INTERVAL),
    Job(REVOKE_APPLE_TOKENS, revoke_apple_tokens, CLEAN_UP_INTERVAL, (AppleUnavailableError,)),
]
