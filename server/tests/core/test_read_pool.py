import asyncio

import pytest
from sqlalchemy import func, select, text

from sayso.core.read_pool import ReadPool

PROCESS_ID = text("SELECT pg_backend_pid(), pg_sleep(:seconds)")


@pytest.fixture
def pool(settings):
    pool = ReadPool(settings.model_copy(update={"database_pool_size": 2}))
    yield pool
    pool.close()


async def fetch_process_id(pool, seconds=0):
    return (await pool.fetch_rows(PROCESS_ID, {"seconds": seconds}))[0][0]


def test_concurrent_statements_share_at_most_the_pool_size(pool):
    async def fetch_all():
        return await asyncio.gather(*(fetch_process_id(pool, 0.01) for _ in range(10)))

    assert len(set(asyncio.run(fetch_all()))) == 2


def test_terminated_connection_is_replaced(pool, runtime):
    process_id = asyncio.run(fetch_process_id(pool))
    with runtime.transaction() as session:
        session.execute(select(func.pg_terminate_backend(process_id, 30_000)))

    assert asyncio.run(fetch_process_id(pool)) != process_id


def test_connection_of_a_cancelled_statement_is_not_reused(pool):
    process_id = asyncio.run(fetch_process_id(pool))
    with pytest.raises(TimeoutError):
        asyncio.run(asyncio.wait_for(fetch_process_id(pool, 60), 0.05))

    assert asyncio.run(fetch_process_id(pool)) != process_id
