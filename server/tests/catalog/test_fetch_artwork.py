"""Every request goes to a mock transport and every name to a fake resolver."""

import asyncio
import time
from io import BytesIO

import httpx
import pytest
from PIL import Image

from sayso.catalog.artwork.download import Downloader
from sayso.catalog.artwork.fetching import FetchReport, fetch_artwork, forget_failures
from sayso.catalog.artwork.images import MAX_IMAGE_BYTES
from tests.support.catalog import load_entries, load_rows
from tests.support.sync_client import SyncClient

PUBLIC_ADDRESS = "93.184.215.14"
POSTER_URL = "https://images.example/poster.png"


def build_image_response(_request):
    content = BytesIO()
    Image.new("RGB", (20, 30), "red").save(content, "PNG")
    return httpx.Response(200, content=content.getvalue())


class MockHost:
    def __init__(self, runtime):
        self.runtime = runtime
        self.requests = []
        self.respond = build_image_response
        self.addresses = {"images.example": [PUBLIC_ADDRESS], "internal.example": ["10.0.0.5"]}

    def fetch(self, popular_count=100, downloads_per_second=1000, timeout_seconds=60):
        downloader = Downloader(httpx.MockTransport(self._handle), self._resolve, timeout_seconds)
        return asyncio.run(
            fetch_artwork(
                self.runtime,
                downloader,
                popular_count=popular_count,
                downloads_per_second=downloads_per_second,
            )
        )

    def _handle(self, request):
        self.requests.append(request)
        return self.respond(request)

    async def _resolve(self, host):
        return self.addresses[host]


@pytest.fixture
def host(runtime):
    """A mock image host, and a catalog of one entry whose artwork is there."""
    load_rows(runtime, {"title": "Dune", "artworkUrl": POSTER_URL})
    return MockHost(runtime)


def build_rows(count):
    return [
        {
            "title": f"Film {votes}",
            "popularity": votes,
            "artworkUrl": f"https://images.example/{votes}",
        }
        for votes in range(1, count + 1)
    ]


def test_fetched_artwork_is_served_by_our_server(host, search, client):
    assert host.fetch() == FetchReport(stored_count=1)
    response = client.get(search("dune")[0]["artworkUrl"].removeprefix("/api/v1"))
    assert Image.open(BytesIO(response.content)).format == "JPEG"


def test_request_goes_to_the_address_that_was_checked(host):
    host.fetch()
    (request,) = host.requests
    assert (request.url.host, request.headers["Host"]) == (PUBLIC_ADDRESS, "images.example")
    assert request.extensions["sni_hostname"] == "images.example"


def test_saved_entries_come_before_the_most_popular(runtime, host, account):
    entries = load_entries(runtime, *build_rows(4))
    SyncClient(account).save_item(externalSource="catalog", externalId=entries[0].id)
    host.fetch(popular_count=2)
    assert [request.url.path for request in host.requests] == ["/1", "/4", "/3"]


def test_second_run_skips_stored_artwork(host):
    host.fetch()
    assert host.fetch() == FetchReport()


def test_later_load_keeps_the_stored_artwork(runtime, host, search):
    host.fetch()
    load_rows(runtime, {"title": "Dune", "artworkUrl": POSTER_URL, "rating": 8})
    assert search("dune")[0]["artworkUrl"] is not None


def test_downloads_are_rate_limited(runtime, host):
    load_rows(runtime, *build_rows(3))
    start = time.monotonic()
    host.fetch(downloads_per_second=10)
    assert time.monotonic() - start >= 0.3


@pytest.mark.parametrize(
    "response",
    [
        httpx.Response(404),
        httpx.Response(200, text="<html>"),
        httpx.Response(302, headers={"Location": POSTER_URL}),
    ],
    ids=["missing", "not an image", "redirect loop"],
)
def test_permanent_failure_is_skipped_until_forgotten(runtime, host, response):
    host.respond = lambda _: response
    assert [host.fetch(), host.fetch()] == [FetchReport(failed_count=1), FetchReport()]
    forget_failures(runtime)
    assert host.fetch() == FetchReport(failed_count=1)


@pytest.mark.parametrize("status_code", [429, 503])
def test_temporary_failure_is_tried_again(host, status_code):
    host.respond = lambda _: httpx.Response(status_code)
    assert [host.fetch(), host.fetch()] == [FetchReport(postponed_count=1)] * 2


def test_endless_body_stops_at_the_size_limit(host):
    async def stream_forever():
        while True:
            yield bytes(MAX_IMAGE_BYTES // 10)

    host.respond = lambda _: httpx.Response(200, content=stream_forever())
    assert host.fetch() == FetchReport(failed_count=1)


def test_stalled_body_stops_at_the_timeout(host):
    async def stall():
        yield b"\x89PNG"
        await asyncio.Event().wait()

    host.respond = lambda _: httpx.Response(200, content=stall())
    assert host.fetch(timeout_seconds=0.05) == FetchReport(postponed_count=1)


@pytest.mark.parametrize(
    "address",
    [
        "127.0.0.1",
        "10.0.0.5",
        "169.254.0.1",
        "100.64.0.1",
        "::1",
        "::ffff:10.0.0.5",
        "2002:a00:5::",
    ],
)
def test_host_with_a_private_address_is_not_requested(host, address):
    host.addresses["images.example"].append(address)
    assert (host.fetch(), host.requests) == (FetchReport(failed_count=1), [])


@pytest.mark.parametrize(
    "location",
    ["http://internal.example/", "ftp://images.example/", "https://images.example:8443/"],
)
def test_redirect_to_a_forbidden_address_is_not_followed(host, location):
    host.respond = lambda _: httpx.Response(302, headers={"Location": location})
    assert (host.fetch(), len(host.requests)) == (FetchReport(failed_count=1), 1)


def test_redirect_to_a_public_address_is_followed(host):
    redirect = httpx.Response(302, headers={"Location": "/moved.png"})
    host.respond = lambda r: build_image_response(r) if r.url.path == "/moved.png" else redirect
    assert host.fetch() == FetchReport(stored_count=1)


def test_redirect_to_a_malformed_address_fails_only_that_entry(host):
    location = "https://images.example:port/"
    host.respond = lambda _: httpx.Response(302, headers={"Location": location})
    assert host.fetch() == FetchReport(failed_count=1)
