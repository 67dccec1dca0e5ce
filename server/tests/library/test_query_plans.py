from sqlalchemy import text

from sayso.library.query_plans import reuse_query_plans


def get_planner_settings(session):
    query = text("SELECT current_setting('plan_cache_mode'), current_setting('enable_seqscan')")
    return tuple(session.execute(query).one())


def test_bulk_write_uses_generic_plans(runtime):
    with runtime.transaction() as session, reuse_query_plans(session, 1000):
        assert get_planner_settings(session) == ("force_generic_plan", "off")


def test_queries_after_a_bulk_write_use_custom_plans(runtime):
    with runtime.transaction() as session:
        with reuse_query_plans(session, 1000):
            pass

        assert get_planner_settings(session) == ("force_custom_plan", "on")
