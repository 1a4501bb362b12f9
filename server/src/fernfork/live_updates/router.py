import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, WebSocketException

from fernfork.core.dependencies import AppRuntime
from fernfork.live_updates.connection import serve_connection
from fernfork.live_updates.relay import EventRelay


@asynccontextmanager
async def run_event_relay(app: FastAPI) -> AsyncIterator[dict[str, EventRelay]]:
    relay = EventRelay(app.state.runtime.settings.redis_url)
    relay_task = asyncio.create_task(relay.relay_forever())
    yield {"event_relay": relay}
    relay_task.cancel()
    with suppress(asyncio.CancelledError):
        await relay_task


router = APIRouter(tags=["live_updates"], lifespan=run_event_relay)


@router.websocket("/v1/events")
async def stream_events(websocket: WebSocket, runtime: AppRuntime) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await serve_connection(websocket, runtime, websocket.state.event_relay)
        except WebSocketException as refusal:
            await websocket.close(refusal.code, refusal.reason)
