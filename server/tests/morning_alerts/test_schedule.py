"""When an alert is sent."""

from datetime import UTC, date, datetime, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from seaward.morning_alerts.job import AlertJob
from seaward.morning_alerts.models import AlertSend
from seaward.preferences.alert_times import get_next_alert_time
from seaward.preferences.models import SavedBeachRow
from seaward.purge import purge_expired_rows
from tests.api import build_saved_beach, list_nonempty_tables, sign_in
from tests.morning_alerts.support import (
    build_alert,
    enable_alert,
    list_rows,
    parse_time,
    register_token,
    replace_saved_beaches,
)
from tests.stand_ins import GUAM_BEACH, HAWAII_BEACH, OCEAN_BEACH

TOMORROW_AT_SIX = "2026-07-16T06:00-10:00"


@pytest.mark.parametrize(
    ("beach", "expected_time", "expected_date"),
    [
        pytest.param(HAWAII_BEACH, "2026-07-15T16:00Z", date(2026, 7, 15), id="Hawaii"),
        pytest.param(GUAM_BEACH, "2026-07-15T20:00Z", date(2026, 7, 16), id="Guam, a day ahead of UTC"),
    ],
)
async def test_an_alert_is_sent_at_the_beachs_local_time(
    client, member_headers, engine, run_job_at, beach, expected_time, expected_date
):
    await register_token(client, member_headers, "phone")
    await enable_alert(client, member_headers, beach.id)

    await run_job_at((parse_time(expected_time) - timedelta(minutes=1)).isoformat(), expected_time)

    [send] = await list_rows(engine, AlertSend)
    assert (send.beach_id, send.local_date, send.sent_at) == (
        beach.id,
        expected_date,
        parse_time(expected_time),
    )


@pytest.mark.parametrize(
    ("days", "expected_times"),
    [
        pytest.param(("2027-03-13", "2027-03-14"), ["2027-03-13T11:00Z", "2027-03-14T10:00Z"], id="spring"),
        pytest.param(("2026-10-31", "2026-11-01"), ["2026-10-31T10:00Z", "2026-11-01T11:00Z"], id="fall"),
    ],
)
async def test_an_alert_follows_a_daylight_saving_change(
    clock, client, mailbox, engine, run_job_at, days, expected_times
):
    clock.now = parse_time(f"{days[0]}T07:00Z")
    headers = await sign_in(client, mailbox)
    await register_token(client, headers, "phone")
    await enable_alert(client, headers, OCEAN_BEACH.id)

    await run_job_at(*(f"{day}T{hour:02}:00Z" for day in days for hour in (9, 10, 11, 12)))

    sent_times = sorted(send.sent_at for send in await list_rows(engine, AlertSend))
    assert sent_times == list(map(parse_time, expected_times))


@given(
    beach=st.sampled_from([HAWAII_BEACH, GUAM_BEACH, OCEAN_BEACH]),
    alert_time=st.from_regex(r"0[5-8]:[0-5][0-9]", fullmatch=True),
    now=st.datetimes(datetime(2026, 1, 1), datetime(2030, 1, 1), timezones=st.just(UTC)),  # noqa: DTZ001
)
def test_the_next_alert_time_shows_the_chosen_time_within_25_hours(beach, alert_time, now):
    next_time = get_next_alert_time(beach.id, alert_time, now)

    assert f"{next_time.astimezone(beach.zone):%H:%M}" == alert_time
    assert now < next_time <= now + timedelta(hours=25)


async def test_one_alert_is_sent_each_morning(hawaii_alert, run_job_at, sender):
    await run_job_at("06:00", "06:00", "06:01", "11:00", TOMORROW_AT_SIX)

    assert [push.body.split()[0] for push in sender.pushes] == ["Wednesday", "Thursday"]


async def test_an_alert_enabled_after_its_time_starts_tomorrow(
    client, member_headers, clock, run_job_at, sender
):
    clock.now = parse_time("06:30")
    await register_token(client, member_headers, "phone")
    await enable_alert(client, member_headers)

    await run_job_at("06:31", TOMORROW_AT_SIX)

    assert [push.body.split()[0] for push in sender.pushes] == ["Thursday"]


async def test_a_disabled_alert_is_not_sent(hawaii_alert, client, member_headers, run_job_at, sender):
    await replace_saved_beaches(client, member_headers, [build_alert(alertEnabled=False)])

    await run_job_at("06:00")

    assert sender.pushes == []


async def test_a_changed_time_moves_the_alert(hawaii_alert, client, member_headers, engine, run_job_at):
    await enable_alert(client, member_headers, time="07:15")

    await run_job_at("06:00", "07:14", "07:15")

    assert [send.sent_at for send in await list_rows(engine, AlertSend)] == [parse_time("07:15")]


async def test_a_later_time_after_a_send_sends_no_second_alert(
    hawaii_alert, client, member_headers, run_job_at, sender
):
    await run_job_at("06:00")
    await enable_alert(client, member_headers, time="08:00")

    await run_job_at("08:00")

    assert len(sender.pushes) == 1


async def test_saving_the_beach_again_after_a_send_sends_no_second_alert(
    hawaii_alert, client, member_headers, run_job_at, sender
):
    await run_job_at("06:00")
    await replace_saved_beaches(client, member_headers, [])
    await enable_alert(client, member_headers, time="08:00")

    await run_job_at("08:00")

    assert len(sender.pushes) == 1


async def test_a_write_that_leaves_a_due_alert_unchanged_does_not_postpone_it(
    hawaii_alert, client, member_headers, clock, run_job_at, sender
):
    clock.now = parse_time("06:00:30")
    await replace_saved_beaches(client, member_headers, [build_saved_beach(), build_alert(order=1)])

    await run_job_at("06:01")

    assert len(sender.pushes) == 1


@pytest.mark.parametrize(
    ("restart_time", "expected_push_count"),
    [("11:59", 1), ("12:00", 0), ("2026-07-17T05:59-10:00", 0), ("2026-07-17T06:30-10:00", 1)],
)
async def test_after_downtime_an_alert_is_sent_only_between_its_time_and_noon(
    hawaii_alert, run_job_at, sender, restart_time, expected_push_count
):
    await run_job_at(restart_time)

    assert len(sender.pushes) == expected_push_count


async def test_a_restart_after_a_send_sends_nothing(hawaii_alert, run_job_at, engine, gateway, sender, clock):
    await run_job_at("06:00")
    clock.advance(minutes=5)

    await AlertJob(engine, gateway, sender, clock).send_due_alerts()

    assert len(sender.pushes) == 1


async def test_an_id_that_the_catalog_lacks_is_skipped(client, member_headers, engine, run_job_at, sender):
    await register_token(client, member_headers, "phone")
    await replace_saved_beaches(client, member_headers, [build_alert("retired"), build_alert()])

    await run_job_at(TOMORROW_AT_SIX)

    assert [push.title for push in sender.pushes] == [HAWAII_BEACH.name]
    assert all(
        row.alert_due_at > parse_time(TOMORROW_AT_SIX) for row in await list_rows(engine, SavedBeachRow)
    )


async def test_a_member_without_a_device_is_next_due_tomorrow(client, member_headers, engine, run_job_at):
    await enable_alert(client, member_headers)

    await run_job_at("06:00")

    assert [row.alert_due_at for row in await list_rows(engine, SavedBeachRow)] == [
        parse_time(TOMORROW_AT_SIX)
    ]


async def test_claims_and_sends_are_purged_after_30_days(hawaii_alert, run_job_at, engine, clock):
    await run_job_at("06:00")
    tables_before = await list_nonempty_tables(engine)
    clock.advance(days=30)

    await purge_expired_rows(engine, clock)

    assert {"alert_claim", "alert_send"} <= tables_before - await list_nonempty_tables(engine)
