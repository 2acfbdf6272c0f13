import subprocess
import sys
from pathlib import Path

import pytest
from asgi_lifespan import LifespanManager
from sqlalchemy import make_url

from dev.main import create_dev_app


@pytest.fixture
async def app(settings):
    async with LifespanManager(create_dev_app(settings, use_real_providers=False), None, None) as manager:
        yield manager.app


async def post_code_request(client, email="member@example.com"):
    return await client.post("/auth/request-code", json={"email": email})


async def test_the_mailbox_shows_a_recipients_working_code(client):
    request_id = (await post_code_request(client)).json()["requestId"]
    await post_code_request(client, "other@example.com")

    [message] = (await client.get("/dev/mailbox", params={"recipient": "member@example.com"})).json()

    response = await client.post("/auth/verify", json={"requestId": request_id, "code": message["code"]})
    assert response.status_code == 200


async def test_the_mailbox_page_escapes_addresses(client):
    await post_code_request(client, "a&b@example.com")

    response = await client.get("/dev/mailbox", headers={"Accept": "text/html"})

    assert "<h2>a&amp;b@example.com</h2>" in response.text


async def test_setting_the_clock_moves_the_servers_time(client):
    await client.put("/dev/clock", json={"now": "2040-05-01T12:00:00Z"})

    assert (await post_code_request(client)).json()["expiresAt"].startswith("2040-05-01")


async def test_resetting_the_clock_removes_the_offset(client):
    await client.put("/dev/clock", json={"now": "2000-05-01T12:00:00Z"})

    await client.delete("/dev/clock")

    assert not (await client.get("/dev/clock")).json()["now"].startswith("2000")


async def test_resetting_the_rate_limits_allows_more_codes(client):
    for _ in range(5):
        await post_code_request(client)

    await client.delete("/dev/rate-limits")

    assert (await post_code_request(client)).status_code == 200


def test_an_unusable_database_is_reported_in_one_line(database_url):
    missing_database_url = (
        make_url(database_url).set(database="missing").render_as_string(hide_password=False)
    )

    result = subprocess.run(
        [sys.executable, "-m", "dev"],
        cwd=Path(__file__).parents[1],
        env={"DATABASE_URL": missing_database_url},
        capture_output=True,
        text=True,
    )

    [line] = result.stderr.splitlines()
    assert "correct DATABASE_URL" in line
