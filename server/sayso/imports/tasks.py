from sayso.core.jobs import Job

JOBS: list[Job] = []
