from dataclasses import replace

import httpx
import pytest

from seaward.main import create_app
from seaward.morning_alerts.models import PushTokenRow
from tests.api import get_error, sign_in
from tests.live_server import run_server
from tests.morning_alerts.support import enable_alert, list_rows, register_token


async def test_a_changed_token_replaces_the_earlier_one(
    hawaii_alert, client, member_headers, run_job_at, sender
):
    await register_token(client, member_headers, "rotated")

    await run_job_at("06:00")

    assert sender.tokens == ["rotated"]


async def test_registering_a_token_again_keeps_one_row(hawaii_alert, client, member_headers, engine):
    await register_token(client, member_headers, "phone")

    assert len(await list_rows(engine, PushTokenRow)) == 1


async def test_a_token_moves_to_the_member_who_signs_in_on_that_phone(
    hawaii_alert, client, other_member_headers, run_job_at, sender
):
    await register_token(client, other_member_headers, "phone")
    await enable_alert(client, other_member_headers, time="07:00")

    await run_job_at("06:00", "07:00")

    assert [push.body.split()[1] for push in sender.pushes] == ["7"]


async def test_a_late_sign_out_of_the_earlier_member_keeps_the_moved_token(
    hawaii_alert, client, member_headers, other_member_headers, engine
):
    await register_token(client, other_member_headers, "phone")

    await client.post("/auth/sign-out", headers=member_headers)

    assert [row.token for row in await list_rows(engine, PushTokenRow)] == ["phone"]


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/sign-out"), ("DELETE", "/me/push-tokens")])
async def test_a_session_removes_only_its_own_token(
    hawaii_alert, client, mailbox, member_headers, engine, method, path
):
    await register_token(client, await sign_in(client, mailbox), "tablet")

    await client.request(method, path, headers=member_headers)

    assert [row.token for row in await list_rows(engine, PushTokenRow)] == ["tablet"]


async def test_an_expired_session_gets_no_alert(hawaii_alert, run_job_at, sender):
    await run_job_at("2026-10-14T06:00-10:00")

    assert sender.pushes == []


async def test_a_visitor_cannot_register_a_token(client):
    response = await client.put("/me/push-tokens", json={"token": "phone", "platform": "ios"})

    assert response.status_code == 401


@pytest.mark.parametrize(
    "fields", [{"token": ""}, {"token": "a b"}, {"token": "a" * 2049}, {"platform": "web"}]
)
async def test_a_malformed_registration_is_refused(client, member_headers, fields):
    body = {"token": "phone", "platform": "ios"} | fields

    response = await client.put("/me/push-tokens", headers=member_headers, json=body)

    assert get_error(response) == (422, "invalid_request")


async def test_alerts_are_unavailable_without_a_sender(client):
    assert (await client.get("/morning-alerts")).json() == {"isAvailable": False}


async def test_alerts_are_available_with_a_sender(settings, services, sender):
    app = create_app(settings, replace(services, push_sender=sender))

    async with run_server(app) as url, httpx.AsyncClient(base_url=url) as client:
        assert (await client.get("/morning-alerts")).json() == {"isAvailable": True}
