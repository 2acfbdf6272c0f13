import asyncio

import httpx
import pytest

from tests.api import get_error


async def post_code_request(app, email="member@example.com", client_address="192.0.2.1"):
    transport = httpx.ASGITransport(app, client=(client_address, 50000))
    async with httpx.AsyncClient(transport=transport, base_url="http://test") as client:
        return await client.post("/auth/request-code", json={"email": email})


async def request_five_codes(app, client_address="192.0.2.1"):
    for _ in range(5):
        (await post_code_request(app, client_address=client_address)).raise_for_status()


async def exhaust_client_limit(app, client_address):
    for index in range(30):
        (await post_code_request(app, f"member{index}@example.com", client_address)).raise_for_status()


async def test_a_clients_sixth_request_for_an_address_says_when_to_retry(app, clock):
    await request_five_codes(app)
    clock.advance(minutes=5)

    response = await post_code_request(app)

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "600"


async def test_the_limit_ends_after_fifteen_minutes(app, clock):
    await request_five_codes(app)
    clock.advance(minutes=15)

    assert (await post_code_request(app)).status_code == 200


async def test_a_strangers_requests_do_not_lock_the_owner_out(app, clock):
    for _ in range(70):
        await post_code_request(app, client_address="198.51.100.1")
        clock.advance(minutes=15)

    assert (await post_code_request(app)).status_code == 200


async def test_an_address_gets_sixty_codes_a_day_from_all_clients(app, clock):
    for index in range(12):
        await request_five_codes(app, f"198.51.100.{index}")
    clock.advance(hours=23)

    assert get_error(await post_code_request(app)) == (429, "rate_limited")


async def test_concurrent_requests_cannot_exceed_the_limit(app, mailbox):
    await asyncio.gather(*(post_code_request(app) for _ in range(10)))

    assert len(mailbox.messages) == 5


async def test_the_limit_holds_on_another_server(app, server_url):
    await request_five_codes(app, "127.0.0.1")

    async with httpx.AsyncClient(base_url=server_url) as client:
        response = await client.post("/auth/request-code", json={"email": "member@example.com"})

    assert response.status_code == 429


@pytest.mark.parametrize(
    ("exhausted_address", "next_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "::ffff:192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 200),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
    ],
)
async def test_a_client_is_limited_across_email_addresses(
    app, exhausted_address, next_address, expected_status
):
    await exhaust_client_limit(app, exhausted_address)

    response = await post_code_request(app, client_address=next_address)

    assert response.status_code == expected_status
