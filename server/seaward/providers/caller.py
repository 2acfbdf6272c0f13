from typing import NamedTuple


class Caller(NamedTuple):
    """Whom a provider call is made for. Each caller has its own queue at each provider."""

    client_address: str | None
    """None for a background job."""
    is_bulk: bool = False
    """True for a request that covers many beaches, so that it cannot delay the client's other requests."""
