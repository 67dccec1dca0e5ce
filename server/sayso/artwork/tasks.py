from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from sayso.adapters.files import list_user_ids
from sayso.artwork.keys import get_photo_directory_key, get_photo_key
from sayso.core.clock import get_current_time
from sayso.core.jobs import Job
from sayso.core.runtime import Runtime
from sayso.library.models import Item

# Covers an upload that arrives before its item.
RETENTION_PERIOD = timedelta(days=30)


def delete_unreferenced_photos(runtime: Runtime) -> None:
    """Delete photos older than `RETENTION_PERIOD` that no item or unerased tombstone uses."""
    for user_id in list_user_ids(runtime.adapters.files):
        _delete_unreferenced_user_photos(runtime, user_id)


def _delete_unreferenced_user_photos(runtime: Runtime, user_id: UUID) -> None:
    files = runtime.adapters.files
    cutoff = get_current_time() - RETENTION_PERIOD
    directory_key = get_photo_directory_key(user_id)
    keys = {f"{directory_key}/{name}" for name in files.list_names(directory_key)}
    old_keys = {key for key in keys if files.get_path(key).stat().st_mtime < cutoff.timestamp()}
    if not old_keys:
        return
    query = select(Item.photo_id).where(Item.owner_id == user_id, Item.photo_id.is_not(None))
    with runtime.transaction() as session:
        photo_ids = session.scalars(query).all()
    for key in old_keys - {get_photo_key(user_id, id_) for id_ in photo_ids if id_}:
        files.delete(key)


JOBS = [
    Job(
        "artwork.delete_unreferenced_photos",
        delete_unreferenced_photos,
        interval=timedelta(days=1),
        # An upload or an account deletion can remove a file during the scan.
        retry_on=(FileNotFoundError,),
    )
]
