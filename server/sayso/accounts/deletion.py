"""Account deletion."""

from uuid import UUID

from sqlalchemy import delete

from sayso.accounts.locks import lock_user, lock_users
from sayso.accounts.models import DeletedAccount, User
from sayso.accounts.tasks import REVOKE_APPLE_TOKENS
from sayso.adapters.files import get_user_key
from sayso.auth.models import SignInCode
from sayso.auth.sessions import hash_user_id
from sayso.core.hints import publish_hint
from sayso.core.jobs import enqueue_job
from sayso.core.runtime import Runtime
from sayso.library.account_events import list_linking_user_ids, unlink_people
from sayso.sharing.account_events import anonymize_sender
from sayso.sharing.connections import get_connected_user_ids


def delete_account(runtime: Runtime, user_id: UUID) -> None:
    """Delete the user's row, which cascades to every table that they own, then their files."""
    with runtime.transaction() as session:
        # One call keeps the locks in id order. They also wait for sends to this user in progress.
        connected_user_ids = get_connected_user_ids(session, user_id)
        linking_user_ids = list_linking_user_ids(session, user_id)
        lock_users(session, [user_id, *connected_user_ids, *linking_user_ids])
        user = lock_user(session, user_id)
        anonymize_sender(session, user_id)
        unlink_people(session, user_id)
        session.add(
            DeletedAccount(
                user_id_digest=hash_user_id(user_id), apple_refresh_token=user.apple_refresh_token
            )
        )
        if user.apple_refresh_token is not None:
            enqueue_job(session, REVOKE_APPLE_TOKENS)
        session.execute(delete(SignInCode).where(SignInCode.email == user.email))
        session.execute(delete(User).where(User.id == user_id))
        publish_hint(session, user_id, "account")
    runtime.adapters.files.delete_directory(get_user_key(user_id))
