from datetime import timedelta

from sayso.core.jobs import Job
from sayso.library.erasure import erase_expired_tombstones

JOBS = [Job("library.erase_expired_tombstones", erase_expired_tombstones, timedelta(days=1))]
