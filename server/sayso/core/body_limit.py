"""Refuses an oversized request body before it is read."""

from collections.abc import Mapping
from dataclasses import dataclass

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from sayso.core.error_handlers import build_error_response
from sayso.core.errors import BodyTooLargeError


@dataclass
class BodyLimitMiddleware:
    """Like Starlette's RequestBodyLimitMiddleware, with limits per path and a JSON error."""

    app: ASGIApp
    default_max_bytes: int
    max_bytes_by_path_prefix: Mapping[str, int]

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        max_bytes = self._get_max_bytes(scope["path"])
        error_message = f"The request body exceeds {max_bytes} bytes."
        if int(Headers(scope=scope).get("content-length", 0)) > max_bytes:
            await build_error_response(BodyTooLargeError(error_message))(scope, receive, send)
            return

        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                # FastAPI's body parser turns any other exception type into a 400.
                raise HTTPException(BodyTooLargeError.status_code, error_message)
            return message

        await self.app(scope, receive_within_limit, send)

    def _get_max_bytes(self, path: str) -> int:
        for prefix, max_bytes in self.max_bytes_by_path_prefix.items():
            if path.startswith(prefix):
                return max_bytes
        return self.default_max_bytes
