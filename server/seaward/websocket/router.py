from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status

from seaward.accounts.errors import UnauthorizedError
from seaward.dependencies import ClockDep, EngineDep, SettingsDep
from seaward.errors import DATABASE_UNAVAILABLE_ERRORS
from seaward.events import EventHub, EventsInterruptedError
from seaward.websocket.connection import EventConnection

WS_4401_UNAUTHORIZED = 4401

router = APIRouter()


@router.websocket("/events")
async def stream_events(
    websocket: WebSocket, engine: EngineDep, settings: SettingsDep, clock: ClockDep
) -> None:
    hub: EventHub = websocket.state.event_hub
    with suppress(WebSocketDisconnect):
        await websocket.accept()
        try:
            with hub.open_subscription() as subscription:
                await EventConnection(
                    websocket, hub, subscription, engine, settings.session_secret, clock
                ).run()
        except WebSocketException as error:
            await websocket.close(error.code, error.reason)
        except UnauthorizedError:
            await websocket.close(WS_4401_UNAUTHORIZED, "Token invalid, expired or revoked")
        except (EventsInterruptedError, *DATABASE_UNAVAILABLE_ERRORS):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER, "Events interrupted; reconnect and refetch")
