import asyncio
import json
from datetime import UTC, datetime, timedelta
from unittest.mock import ANY
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given
from hypothesis import strategies as st

from seaward.catalog import load_beaches
from seaward.visibility.service import get_next_midnight
from tests.api import (
    JONES_BEACH_ID,
    WAIKIKI_BEACH_ID,
    build_auth_headers,
    get_error,
    list_reports,
    post_report,
    sign_in,
)

REPORTS_PATH = f"/beaches/{JONES_BEACH_ID}/visibility"


async def test_a_beach_without_reports_lists_none(client):
    assert await list_reports(client) == []


async def test_a_visitor_reads_first_name_and_time_and_no_account_data(client, member_headers):
    await post_report(client, member_headers, visibilityFt=16.4, note=" Clear by the jetty <b>\n")

    assert await list_reports(client) == [
        {
            "id": ANY,
            "beachId": JONES_BEACH_ID,
            "firstName": "Ana",
            "visibilityFt": 16.4,
            "note": "Clear by the jetty <b>",
            "createdAt": "2026-07-15T16:00:00Z",
            "expiresAt": "2026-07-16T04:00:00Z",
            "isOwn": False,
        }
    ]


async def test_reports_are_newest_first_with_the_members_own_marked(
    client, clock, member_headers, other_member_headers
):
    await post_report(client, member_headers)
    clock.advance(minutes=1)
    await post_report(client, other_member_headers)

    reports = await list_reports(client, member_headers)

    assert [(report["firstName"], report["isOwn"]) for report in reports] == [("Ben", False), ("Ana", True)]


async def test_a_report_belongs_to_one_beach(client, member_headers):
    await post_report(client, member_headers, WAIKIKI_BEACH_ID)

    assert await list_reports(client) == []


async def test_a_changed_first_name_shows_on_earlier_reports(client, member_headers):
    await post_report(client, member_headers)

    await client.patch("/me", headers=member_headers, json={"firstName": "Anna"})

    assert (await list_reports(client))[0]["firstName"] == "Anna"


async def test_reading_with_an_invalid_token_is_refused(client):
    assert (await client.get(REPORTS_PATH, headers=build_auth_headers("invalid"))).status_code == 401


async def test_a_visitor_cannot_post(client):
    assert get_error(await post_report(client, None)) == (401, "unauthorized")


async def test_posting_requires_a_first_name(client, mailbox):
    assert get_error(await post_report(client, await sign_in(client, mailbox))) == (
        409,
        "first_name_required",
    )


async def test_posting_to_an_unknown_beach_is_refused(client, member_headers):
    assert get_error(await post_report(client, member_headers, "unknown")) == (404, "beach_not_found")


@pytest.mark.parametrize(
    ("note", "expected_note"), [("🌊" * 280, "🌊" * 280), ("a\nb", "a\nb"), (" \n", None)]
)
async def test_a_note_holds_up_to_280_code_points(client, member_headers, note, expected_note):
    await post_report(client, member_headers, note=note)

    assert (await list_reports(client))[0]["note"] == expected_note


@pytest.mark.parametrize(
    "fields",
    [
        {"visibilityFt": -0.1},
        {"visibilityFt": 100.1},
        {"visibilityFt": float("nan")},
        {"visibilityFt": None},
        {"note": "a" * 281},
        {"note": "a\x00b"},
        {"note": "a\ud83cb"},
    ],
)
async def test_an_invalid_report_is_refused_with_nothing_stored(client, member_headers, fields):
    response = await client.post(
        REPORTS_PATH,
        headers=member_headers | {"Content-Type": "application/json"},
        content=json.dumps({"visibilityFt": 10} | fields),
    )

    assert get_error(response) == (422, "invalid_request")
    assert await list_reports(client) == []


async def test_a_second_report_within_thirty_minutes_says_when_to_retry(client, clock, member_headers):
    await post_report(client, member_headers)
    clock.advance(minutes=29)

    response = await post_report(client, member_headers)

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "60"


async def test_a_refused_report_does_not_extend_the_thirty_minutes(client, clock, member_headers):
    await post_report(client, member_headers)
    clock.advance(minutes=29)
    await post_report(client, member_headers)
    clock.advance(minutes=1)

    assert (await post_report(client, member_headers)).status_code == 201


async def test_the_thirty_minutes_apply_per_beach(client, member_headers):
    await post_report(client, member_headers)

    assert (await post_report(client, member_headers, WAIKIKI_BEACH_ID)).status_code == 201


async def test_one_of_several_concurrent_reports_is_stored(client, member_headers):
    responses = await asyncio.gather(*(post_report(client, member_headers) for _ in range(6)))

    assert sorted(response.status_code for response in responses) == [201] + [429] * 5


async def test_deleting_a_report_does_not_reset_the_thirty_minutes(client, member_headers):
    report = (await post_report(client, member_headers)).json()
    (await client.delete(f"/visibility/{report['id']}", headers=member_headers)).raise_for_status()

    assert (await post_report(client, member_headers)).status_code == 429


async def test_a_member_posts_to_at_most_thirty_beaches_an_hour(client, member_headers):
    beach_ids = list(load_beaches())[:31]

    statuses = [(await post_report(client, member_headers, beach_id)).status_code for beach_id in beach_ids]

    assert statuses == [201] * 30 + [429]


@pytest.mark.parametrize(
    ("now", "expected_count"), [("2026-07-16T09:59:59Z", 1), ("2026-07-16T10:00:00Z", 0)]
)
async def test_a_report_disappears_at_the_beachs_midnight(client, clock, member_headers, now, expected_count):
    await post_report(client, member_headers, WAIKIKI_BEACH_ID)

    clock.now = datetime.fromisoformat(now)

    assert len(await list_reports(client, beach_id=WAIKIKI_BEACH_ID)) == expected_count


@pytest.mark.parametrize(("day_start", "hour_count"), [("2026-03-08T05:00Z", 23), ("2026-11-01T04:00Z", 25)])
def test_the_day_follows_daylight_saving_changes(day_start, hour_count):
    now = datetime.fromisoformat(day_start)

    assert get_next_midnight(now, ZoneInfo("America/New_York")) - now == timedelta(hours=hour_count)


@given(
    st.datetimes(
        datetime.fromisoformat("2026-01-01"), datetime.fromisoformat("2036-01-01"), timezones=st.just(UTC)
    ),
    st.sampled_from(sorted({beach.time_zone for beach in load_beaches().values()})).map(ZoneInfo),
)
def test_the_expiry_is_the_first_instant_of_the_next_local_day(now, zone):
    expiry = get_next_midnight(now, zone)

    today = now.astimezone(zone).date()
    assert (expiry - timedelta(microseconds=1)).astimezone(zone).date() == today
    assert expiry.astimezone(zone).date() == today + timedelta(days=1)
