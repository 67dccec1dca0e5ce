from datetime import timedelta

from sqlalchemy import delete

from sayso.adapters.push import PushUnavailableError
from sayso.core.clock import get_current_time
from sayso.core.jobs import Job
from sayso.core.runtime import Runtime
from sayso.sharing.models import InviteCode
from sayso.sharing.push import DELIVER_PUSH, deliver_pending_pushes, deliver_push


def delete_expired_invites(runtime: Runtime) -> None:
    with runtime.transaction() as session:
        session.execute(delete(InviteCode).where(InviteCode.expires_at < get_current_time()))


JOBS = [
    Job(DELIVER_PUSH, deliver_push, retry_on=(PushUnavailableError,)),
    Job("sharing.deliver_pending_pushes", deliver_pending_pushes, timedelta(minutes=1)),
    Job("sharing.delete_expired_invites", delete_expired_invites, timedelta(hours=1)),
]
