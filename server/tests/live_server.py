"""Runs an ASGI app on a loopback port, for tests that need real sockets."""

import asyncio
import socket
from contextlib import asynccontextmanager

import uvicorn

WAIT_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.02


async def wait_until(check_condition):
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while not await check_condition():  # noqa: ASYNC110 (the condition has no event to wait on)
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


@asynccontextmanager
async def run_server(app):
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))

    async def has_started():
        return server.started

    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        try:
            await wait_until(has_started)
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task
