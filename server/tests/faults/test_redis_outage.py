import pytest
from sqlalchemy import select

from dev.processes import run_module, wait_until
from sayso.sharing.models import PushDelivery
from sayso.sharing.push import deliver_pending_pushes
from tests.faults.services import RedisInstance, run_instance
from tests.support.live import open_authenticated_socket, wait_for_hint
from tests.support.sharing import get_unread_count, send_item


@pytest.fixture
def redis():
    with run_instance(RedisInstance()) as instance:
        yield instance


@pytest.fixture
def api(redis, start_api):
    return start_api(redis_url=redis.url)


def send_and_wait_for_push(api):
    send_item(api.sam, api.priya).raise_for_status()
    wait_until(lambda: not has_pending_push(api))


def has_pending_push(api):
    with api.runtime.transaction() as session:
        return session.scalar(select(PushDelivery)) is not None


@pytest.mark.parametrize("fault", [RedisInstance.stop, RedisInstance.suspend])
def test_send_reaches_the_inbox_without_redis_or_a_worker(api, redis, fault):
    fault(redis)

    send_item(api.sam, api.priya).raise_for_status()

    assert get_unread_count(api.priya) == 1


def test_notification_whose_job_was_lost_is_delivered_by_the_sweep(api, redis, capsys):
    redis.stop()
    send_item(api.sam, api.priya)

    deliver_pending_pushes(api.runtime)

    assert "Sam recommends Dune" in capsys.readouterr().out


def test_socket_is_told_about_changes_made_during_a_restart(api, redis):
    with open_authenticated_socket(api.url, api.priya.token) as socket:
        redis.stop()
        send_item(api.sam, api.priya)
        redis.start()

        wait_for_hint(socket, "inbox")


def test_hints_flow_again_after_a_restart(api, redis):
    with open_authenticated_socket(api.url, api.priya.token) as socket:
        redis.stop()
        redis.start()
        # The last of the hints that follow the new subscription.
        wait_for_hint(socket, "library")

        send_item(api.sam, api.priya)

        wait_for_hint(socket, "inbox")


def test_worker_takes_jobs_again_after_a_restart(api, redis, tmp_path):
    log_path = tmp_path / "worker.log"
    with run_module(api.runtime.settings, ["dev", "worker"], log_path):
        send_and_wait_for_push(api)
        redis.stop()
        redis.start()

        send_and_wait_for_push(api)

    assert log_path.read_text().count("Sam recommends Dune") == 2
