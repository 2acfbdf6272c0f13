"""The descriptions that a provider module passes to the gateway."""

import hashlib
import json
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from functools import cache, cached_property
from typing import Any, Generic, TypeVar

import httpx
from pydantic import TypeAdapter

T = TypeVar("T")


@dataclass(frozen=True)
class Provider:
    """The limits of one upstream service. `daily_call_budget` is shared by all processes."""

    name: str
    timeout_seconds: float
    max_concurrency: int
    calls_per_period: int
    period_seconds: float
    daily_call_budget: int
    retry_delay_seconds: float = 1
    """The delay after a request's first failure; it doubles with each further failure."""
    retries_server_error: bool = False
    """Whether a reply with status 500 is retried once, at once."""
    throttle_delay_seconds: float = 60
    """How long all calls are suspended after a 403 or 429 reply without `Retry-After`."""


@dataclass(frozen=True)
class ProviderRequest(Generic[T]):
    """A GET request and the rules for caching its parsed value.

    `url` is the cache key, so `parse` must depend on nothing else and credentials belong in `headers`.
    `parse` receives replies whose status is 200 or in `extra_statuses`. It signals a malformed reply with
    `ProviderError` or `ValueError`, which includes pydantic's `ValidationError`.
    """

    provider: Provider
    url: str
    parse: Callable[[httpx.Response], T]
    value_adapter: TypeAdapter[T]
    """Serializes the value for the cache. Create it once, at module level."""
    lifetime: timedelta | Callable[[T], timedelta]
    extra_statuses: frozenset[int] = frozenset()
    headers: Mapping[str, str] = field(default_factory=dict, repr=False)

    @cached_property
    def cache_key(self) -> str:
        """Includes a hash of the value's schema, so that an entry with another shape is a cache miss."""
        return f"{_hash_schema(self.value_adapter)} {self.url}"

    def get_lifetime(self, value: T) -> timedelta:
        return self.lifetime(value) if callable(self.lifetime) else self.lifetime


@dataclass(frozen=True)
class ProviderBatch(Generic[T]):
    """One call that answers several requests. `parse` returns a value per request, or None for a failure."""

    url: str
    parse: Callable[[httpx.Response], Sequence[T | None]]
    cost: int
    """The number of calls that the provider counts against its limits."""


@dataclass(frozen=True)
class ProviderResult(Generic[T]):
    value: T
    fetched_at: datetime
    refresh_failed: bool
    """True if `value` is past its lifetime and the attempt to replace it failed or timed out."""


@cache
def _hash_schema(adapter: TypeAdapter[Any]) -> str:
    schema = json.dumps(adapter.json_schema(), sort_keys=True)
    return hashlib.sha256(schema.encode()).hexdigest()[:12]
