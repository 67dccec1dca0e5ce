import pytest

from tests.support.imports import get_job, start_import


@pytest.fixture
def import_file(run_jobs):
    """Call with the arguments of `start_import` to run an import. Returns the ended job."""

    def run(account, *arguments, **keyword_arguments):
        job_id = start_import(account, *arguments, **keyword_arguments)
        run_jobs()
        return get_job(account, job_id)

    return run


@pytest.fixture
def subscriber(create_account):
    return create_account(is_premium=True)
