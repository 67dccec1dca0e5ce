"""Every route is private unless it is listed here, and refuses another user's ids."""

import re
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts

from sayso.app import API_PREFIX, build_routes
from tests.support.populated_account import populate_account
from tests.support.responses import get_error

PUBLIC_ROUTES = {
    ("GET", "/openapi.json"),
    ("GET", "/health"),
    ("POST", "/auth/codes"),
    ("POST", "/auth/sessions"),
    ("POST", "/auth/apple"),
    ("GET", "/catalog/artwork/{name}"),
}
# The catalog is the same for everyone, and an upload is stored under the caller's own id.
ROUTES_WITHOUT_OWNED_ID = {("GET", "/catalog/entries/{entry_id}"), ("PUT", "/artwork/{photoId}")}
BODIES = {("PATCH", "/inbox/{id}"): {"state": "accepted"}, ("PATCH", "/imports/{importId}"): {}}

ALL_ROUTES = {
    (method, route.path.removeprefix(API_PREFIX))
    for route in iter_route_contexts(build_routes().routes)
    for method in route.methods or ()
}
PRIVATE_ROUTES = ALL_ROUTES - PUBLIC_ROUTES
ROUTES_WITH_OWNED_ID = {r for r in PRIVATE_ROUTES if "{" in r[1]} - ROUTES_WITHOUT_OWNED_ID


def request_route(client, method, path, resource_id):
    url = re.sub(r"\{\w+\}", str(resource_id), path)
    return client.request(method, url, json=BODIES.get((method, path)))


def test_listed_routes_exist():
    assert PUBLIC_ROUTES | ROUTES_WITHOUT_OWNED_ID <= ALL_ROUTES


@pytest.mark.parametrize(("method", "path"), sorted(PRIVATE_ROUTES))
def test_route_requires_a_session(client, method, path):
    assert get_error(request_route(client, method, path, uuid4())) == (401, "session_expired")


@pytest.mark.parametrize(("method", "path"), sorted(ROUTES_WITH_OWNED_ID))
def test_only_the_owner_finds_a_resource(create_account, account, method, path):
    owner = create_account(display_name="Sam", is_premium=True)
    resource_ids = populate_account(owner, create_account(display_name="Priya"))
    resource_id = resource_ids[path.split("/")[1]]

    assert get_error(request_route(account.client, method, path, resource_id)) == (404, "not_found")
    assert request_route(owner.client, method, path, resource_id).status_code in (200, 204, 409)


def test_inbox_cursor_of_another_user_is_refused(create_account, account):
    owner = create_account(display_name="Sam", is_premium=True)
    entry_id = populate_account(owner, create_account(display_name="Priya"))["inbox"]

    assert get_error(account.client.get("/inbox", params={"cursor": entry_id})) == (
        404,
        "not_found",
    )
