"""Identifies a client for rate limiting."""

from ipaddress import IPv6Address, IPv6Network

from starlette.requests import HTTPConnection

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_client_key(connection: HTTPConnection) -> str:
    """Return the client's address, or for IPv6 its /64, since one subscriber controls a whole prefix."""
    host = connection.client.host if connection.client else ""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))
