"""The WebSocket. The client sends `{"token": ...}` once, then receives `{"type": ...}` hints."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from pydantic import BaseModel, ValidationError

from sayso.auth.sessions import authenticate_token
from sayso.core.errors import AccountDeletedError, ServiceUnavailableError, SessionExpiredError
from sayso.core.runtime import CurrentRuntime, Runtime
from sayso.live.hub import HintHub, HintQueue

public_router = APIRouter()

AUTHENTICATION_TIMEOUT_SECONDS = 10
PING_INTERVAL_SECONDS = 25
CLOSE_CODE_SESSION_INVALID = 4401


class TokenMessage(BaseModel):
    token: str


@public_router.websocket("/live")
async def stream_hints(websocket: WebSocket, runtime: CurrentRuntime) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await _serve_connection(websocket, runtime)
        except (SessionExpiredError, AccountDeletedError) as error:
            await websocket.close(CLOSE_CODE_SESSION_INVALID, error.code)
        except ServiceUnavailableError:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _serve_connection(websocket: WebSocket, runtime: Runtime) -> None:
    token = await _receive_token(websocket)
    user = await authenticate_token(runtime, token)
    hub: HintHub = websocket.app.state.hint_hub
    with hub.subscribe(user.id) as queue:
        await websocket.send_json({"type": "ready"})
        tasks = [
            asyncio.create_task(_send_hints(websocket, runtime, token, queue)),
            asyncio.create_task(_wait_for_disconnect(websocket)),
        ]
        try:
            finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
        finally:
            for task in tasks:
                task.cancel()
        for task in finished_tasks:
            task.result()


async def _receive_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            message = await websocket.receive()
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        return TokenMessage.model_validate_json(message.get("text") or "").token
    except TimeoutError:
        # Not 4401: a slow network says nothing about the session.
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION, "token_timeout") from None
    except ValidationError:
        raise SessionExpiredError from None


async def _send_hints(websocket: WebSocket, runtime: Runtime, token: str, queue: HintQueue) -> None:
    while True:
        hint_types = await queue.take_all(PING_INTERVAL_SECONDS)
        if "account" in hint_types:
            await authenticate_token(runtime, token)
        for message_type in sorted(hint_types) or ["ping"]:
            await websocket.send_json({"type": message_type})


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
