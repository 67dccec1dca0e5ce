"""Downloads an image from an address that a dump supplied, and that is therefore untrusted."""

import asyncio
import socket
from collections.abc import Awaitable, Callable
from ipaddress import IPv4Address, IPv6Address, IPv6Network, ip_address

import httpx

from sayso.catalog.artwork.images import MAX_IMAGE_BYTES, ArtworkError

Resolver = Callable[[str], Awaitable[list[str]]]
"""Returns the IP addresses of a host name."""

DOWNLOAD_TIMEOUT_SECONDS = 20.0
_MAX_REDIRECTS = 4
_HEADERS = {"User-Agent": "Sayso artwork fetcher", "Accept-Encoding": "identity"}
_GLOBAL_UNICAST = IPv6Network("2000::/3")


class TemporaryDownloadError(Exception):
    """The download failed in a way that a later run may not."""


async def resolve_host(host: str) -> list[str]:
    records = await asyncio.get_running_loop().getaddrinfo(host, None, type=socket.SOCK_STREAM)
    return [str(record[4][0]) for record in records]


def create_transport() -> httpx.AsyncBaseTransport:
    # Connections are pooled by IP address, so a kept one could serve another host's name.
    return httpx.AsyncHTTPTransport(limits=httpx.Limits(max_keepalive_connections=0))


class Downloader:
    def __init__(
        self,
        transport: httpx.AsyncBaseTransport,
        resolve: Resolver,
        timeout_seconds: float = DOWNLOAD_TIMEOUT_SECONDS,
    ) -> None:
        self._transport = transport
        self._resolve = resolve
        self._timeout_seconds = timeout_seconds

    async def download_image(self, url: str) -> bytes:
        """Raise ArtworkError or TemporaryDownloadError. The timeout covers all redirects."""
        try:
            async with asyncio.timeout(self._timeout_seconds):
                return await self._follow_redirects(httpx.URL(url))
        except (httpx.InvalidURL, httpx.DecodingError, UnicodeError) as error:
            raise ArtworkError(str(error)) from error
        except (OSError, httpx.TransportError) as error:
            raise TemporaryDownloadError(type(error).__name__) from error

    async def _follow_redirects(self, url: httpx.URL) -> bytes:
        for _ in range(_MAX_REDIRECTS + 1):
            response = await self._transport.handle_async_request(await self._build_request(url))
            try:
                if not response.has_redirect_location:
                    return await _read_body(response)
                url = url.join(response.headers["Location"])
            finally:
                await response.aclose()
        raise ArtworkError(f"more than {_MAX_REDIRECTS} redirects")

    async def _build_request(self, url: httpx.URL) -> httpx.Request:
        """Address the request to the IP that was checked, so that DNS cannot answer differently."""
        if url.scheme not in ("http", "https") or not url.host or url.port or url.userinfo:
            raise ArtworkError("the address is not http(s) on the default port")
        host = url.raw_host.decode()
        addresses = await self._resolve(host)
        if not addresses or not all(_is_public(ip_address(address)) for address in addresses):
            raise ArtworkError(f"{host} is not a public address")
        return httpx.Request(
            "GET",
            url.copy_with(host=addresses[0]),
            headers={**_HEADERS, "Host": url.netloc.decode()},
            extensions={"sni_hostname": host},
        )


def _is_public(address: IPv4Address | IPv6Address) -> bool:
    # IPv6 addresses outside global unicast, and 6to4 ones, can embed a private IPv4 address.
    if isinstance(address, IPv6Address) and (address not in _GLOBAL_UNICAST or address.sixtofour):
        return False
    return address.is_global and not address.is_multicast


async def _read_body(response: httpx.Response) -> bytes:
    if response.is_server_error or response.status_code == httpx.codes.TOO_MANY_REQUESTS:
        raise TemporaryDownloadError(f"status {response.status_code}")
    if response.status_code != httpx.codes.OK:
        raise ArtworkError(f"status {response.status_code}")
    content = bytearray()
    async for chunk in response.aiter_bytes():
        content += chunk
        if len(content) > MAX_IMAGE_BYTES:
            raise ArtworkError(f"the response exceeds {MAX_IMAGE_BYTES} bytes")
    return bytes(content)
