import json
from http.client import HTTPConnection
from urllib.parse import urlsplit

import pytest

from sayso.app import DEFAULT_MAX_BODY_BYTES, build_routes
from tests.support.responses import get_error

JSON_HEADERS = {"Content-Type": "application/json"}
BOUNDING_KEYWORDS = {"maxLength", "maxItems", "maxProperties", "enum", "const"}
# Fixed-length values, and files, which the body limit bounds.
BOUNDED_FORMATS = {"uuid", "date", "date-time", "binary"}


def find_unbounded_inputs(node, document, location):
    """Yield the location of each string or array schema in `node` that has no size limit."""
    if isinstance(node, list):
        for child in node:
            yield from find_unbounded_inputs(child, document, location)
    elif isinstance(node, dict) and "$ref" in node:
        name = node["$ref"].rpartition("/")[2]
        yield from find_unbounded_inputs(document["components"]["schemas"][name], document, name)
    elif isinstance(node, dict):
        if node.get("type") in ("string", "array") and not is_bounded(node):
            yield location
        for key, child in node.items():
            yield from find_unbounded_inputs(child, document, f"{location}.{node.get('name', key)}")


def is_bounded(schema):
    pattern = schema.get("pattern", "")
    return bool(
        BOUNDING_KEYWORDS & schema.keys()
        or schema.get("format") in BOUNDED_FORMATS
        or "contentMediaType" in schema
        or (pattern.endswith("$") and not {"*", "+"} & set(pattern))
    )


def test_every_request_string_and_list_has_a_limit():
    document = build_routes().openapi()

    unbounded_inputs = {
        location
        for path, operations in document["paths"].items()
        for operation in operations.values()
        for part in ("parameters", "requestBody")
        for location in find_unbounded_inputs(operation.get(part), document, path)
    }

    assert unbounded_inputs == set()


@pytest.mark.parametrize(
    ("method", "path", "size"),
    [
        ("POST", "/auth/codes", DEFAULT_MAX_BODY_BYTES + 1),
        ("POST", "/sync/push", 6 * 2**20),
        ("PUT", "/artwork/1", 6 * 2**20),
        ("POST", "/imports", 6 * 2**20),
        ("POST", "/imports/backup", 2**30),
    ],
)
def test_declared_oversized_body_is_refused_before_it_is_sent(api_url, method, path, size):
    url = urlsplit(api_url)
    connection = HTTPConnection(url.netloc, timeout=60)

    connection.request(method, url.path + path, headers={"Content-Length": str(size)})

    response = connection.getresponse()
    assert (response.status, json.load(response)["code"]) == (413, "body_too_large")
    connection.close()


def test_oversized_chunked_body_is_refused(client):
    chunks = iter([b" " * DEFAULT_MAX_BODY_BYTES, b"{}"])

    response = client.post("/auth/codes", content=chunks, headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")


@pytest.mark.parametrize(
    "body",
    [b"{", b"\xff\xfe\x00", b"[" * 50_000, b'{"displayName": "\\ud800"}', b"1" * 50_000, b"NaN"],
    ids=["truncated", "binary", "nested", "surrogate", "long-number", "nan"],
)
def test_malformed_json_is_refused(account, body):
    response = account.client.patch("/account", content=body, headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalid_request")
