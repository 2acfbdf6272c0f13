"""A bounded in-process cache of finished, compressed public replies."""

import asyncio
import gzip
import hashlib
import re
import time
from dataclasses import dataclass
from datetime import datetime
from http import HTTPStatus

from cachetools import LRUCache
from starlette.datastructures import Headers, MutableHeaders
from starlette.responses import Response
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from seaward.services import Clock

CACHED_PATH_PREFIXES = ("/beaches/", "/beach-summaries")
PRIVATE_PATH_SUFFIX = "/visibility"
WAIT_SECONDS_KEY = "seaward.reply_cache.wait_seconds"
MAX_LIFETIME_SECONDS = 60
MAX_STORE_BYTES = 32_000_000
ENTRY_OVERHEAD_BYTES = 1_000
PUBLIC_CACHE_CONTROL = re.compile(r"public, max-age=0, s-maxage=(?P<seconds>\d+)")


def set_public_cache(response: Response, lifetime_seconds: int) -> None:
    """Mark a reply as the same for every caller. Devices always revalidate it; shared caches keep it.

    With a lifetime of 0 the reply is shared only among requests that were already waiting for it.
    """
    response.headers["Cache-Control"] = f"public, max-age=0, s-maxage={lifetime_seconds}"


def get_wait_seconds(scope: Scope) -> float:
    """How long the request waited for an identical one whose reply could not be shared."""
    return float(scope.get(WAIT_SECONDS_KEY, 0))


@dataclass(frozen=True)
class PublicReply:
    headers: list[tuple[bytes, bytes]]
    compressed_body: bytes
    etag: str
    created_at: datetime
    lifetime_seconds: int
    size: int


class ReplyStore(LRUCache[str, PublicReply]):
    def __init__(self) -> None:
        super().__init__(MAX_STORE_BYTES, getsizeof=lambda reply: reply.size)


class ReplyCacheMiddleware:
    def __init__(self, app: ASGIApp, clock: Clock, store: ReplyStore) -> None:
        self._app = app
        self._clock = clock
        self._store = store
        self._running: dict[str, asyncio.Future[PublicReply | None]] = {}

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope.get("method") != "GET" or not _is_cached_path(scope["path"]):
            await self._app(scope, receive, send)
            return
        key = repr((scope["path"], scope["query_string"]))
        reply = self._get_unexpired_reply(key)
        if reply is None and key in self._running:
            start = time.monotonic()
            reply = await asyncio.shield(self._running[key])
            scope[WAIT_SECONDS_KEY] = time.monotonic() - start
        if reply is None:
            await self._run_route(key, scope, receive, send)
        else:
            await self._send_reply(reply, scope, send)

    def _get_unexpired_reply(self, key: str) -> PublicReply | None:
        reply = self._store.get(key)
        return reply if reply and 0 <= self._get_age(reply) < reply.lifetime_seconds else None

    def _get_age(self, reply: PublicReply) -> float:
        return (self._clock() - reply.created_at).total_seconds()

    async def _run_route(self, key: str, scope: Scope, receive: Receive, send: Send) -> None:
        messages: list[Message] = []

        async def collect_message(message: Message) -> None:
            messages.append(message)

        future: asyncio.Future[PublicReply | None] = asyncio.get_running_loop().create_future()
        self._running.setdefault(key, future)
        reply = None
        try:
            await self._app(scope, receive, collect_message)
            reply = _build_public_reply(key, messages, self._clock())
        finally:
            future.set_result(reply)
            if self._running.get(key) is future:
                del self._running[key]

        if reply is None:
            for message in messages:
                await send(message)
            return
        if reply.lifetime_seconds > 0:
            self._store[key] = reply
        await self._send_reply(reply, scope, send)

    async def _send_reply(self, reply: PublicReply, scope: Scope, send: Send) -> None:
        request_headers = Headers(scope=scope)
        headers = [*reply.headers, (b"age", b"%d" % max(0, self._get_age(reply)))]
        status, body = HTTPStatus.OK, reply.compressed_body
        if reply.etag in request_headers.get("if-none-match", ""):
            status, body = HTTPStatus.NOT_MODIFIED, b""
        elif "gzip" in request_headers.get("accept-encoding", ""):
            headers += [(b"content-encoding", b"gzip"), (b"content-length", b"%d" % len(body))]
        else:
            body = gzip.decompress(body)
            headers.append((b"content-length", b"%d" % len(body)))
        await send({"type": "http.response.start", "status": status.value, "headers": headers})
        await send({"type": "http.response.body", "body": body})


def _is_cached_path(path: str) -> bool:
    return path.startswith(CACHED_PATH_PREFIXES) and not path.endswith(PRIVATE_PATH_SUFFIX)


def _build_public_reply(key: str, messages: list[Message], now: datetime) -> PublicReply | None:
    start, *chunks = messages
    headers = MutableHeaders(raw=list(start["headers"]))
    cache_control = PUBLIC_CACHE_CONTROL.fullmatch(headers.get("cache-control", ""))
    if start["status"] != HTTPStatus.OK or cache_control is None:
        return None
    body = b"".join(chunk.get("body", b"") for chunk in chunks)
    compressed_body = gzip.compress(body, compresslevel=6)
    etag = f'"{hashlib.sha256(body).hexdigest()[:24]}"'
    del headers["content-length"]
    headers["ETag"] = f"W/{etag}"
    headers.add_vary_header("Accept-Encoding")
    return PublicReply(
        headers=headers.raw,
        compressed_body=compressed_body,
        etag=etag,
        created_at=now,
        lifetime_seconds=min(int(cache_control["seconds"]), MAX_LIFETIME_SECONDS),
        size=len(key) + len(compressed_body) + ENTRY_OVERHEAD_BYTES,
    )
