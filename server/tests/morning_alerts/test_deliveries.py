"""What follows each outcome of a push."""

import asyncio
from contextlib import suppress

import pytest
from sqlmodel import update

from seaward.morning_alerts.job import AlertJob
from seaward.morning_alerts.models import AlertSend, PushTokenRow
from seaward.preferences.models import UnitSettingsRow
from seaward.push import PushOutcome
from tests.api import METRIC_SETTINGS, list_nonempty_tables, put_document, sign_in
from tests.morning_alerts.support import (
    build_alert,
    enable_alert,
    list_rows,
    parse_time,
    register_token,
    replace_saved_beaches,
)

pytestmark = pytest.mark.usefixtures("hawaii_alert")


@pytest.fixture
async def tablet(client, mailbox):
    await register_token(client, await sign_in(client, mailbox), "tablet", "android")


@pytest.fixture
async def other_alert(client, other_member_headers):
    await register_token(client, other_member_headers, "other-phone")
    await enable_alert(client, other_member_headers)


async def start_blocked_run(job, sender, clock):
    """Return a run at 06:00 that is inside a send, and the event that lets the send finish."""
    has_started, may_finish = asyncio.Event(), asyncio.Event()

    async def block_send():
        sender.on_send = None
        has_started.set()
        await may_finish.wait()

    sender.on_send = block_send
    clock.now = parse_time("06:00")
    run = asyncio.create_task(job.send_due_alerts())
    await has_started.wait()
    return run, may_finish


async def test_every_device_gets_the_alert_and_one_send_is_recorded(tablet, run_job_at, sender, engine):
    await run_job_at("06:00")

    assert sender.tokens == ["phone", "tablet"]
    assert len(await list_rows(engine, AlertSend)) == 1


async def test_a_failed_send_is_recorded_only_once_a_retry_succeeds(run_job_at, sender, engine):
    sender.outcomes["phone"] = PushOutcome.FAILED
    await run_job_at("06:00", "06:01")
    sender.outcomes.clear()

    await run_job_at("06:02", "06:03")

    assert len(sender.pushes) == 3
    assert [send.sent_at for send in await list_rows(engine, AlertSend)] == [parse_time("06:02")]


async def test_retries_end_at_noon(run_job_at, sender):
    sender.outcomes["phone"] = PushOutcome.FAILED

    await run_job_at("11:59", "12:00", "12:01")

    assert len(sender.pushes) == 1


@pytest.mark.parametrize(
    "outcome", [PushOutcome.UNKNOWN, PushOutcome.REJECTED, RuntimeError("defect")], ids=str
)
async def test_only_a_definite_transient_failure_is_retried(run_job_at, sender, engine, outcome):
    sender.outcomes["phone"] = outcome

    await run_job_at("06:00", "06:01")

    assert len(sender.pushes) == 1
    assert await list_rows(engine, AlertSend) == []


@pytest.mark.parametrize("outcome", [PushOutcome.ACCEPTED, PushOutcome.UNKNOWN])
async def test_a_failed_device_is_not_retried_if_another_may_have_the_alert(
    tablet, run_job_at, sender, outcome
):
    sender.outcomes = {"phone": PushOutcome.FAILED, "tablet": outcome}

    await run_job_at("06:00", "06:01")

    assert sender.tokens == ["phone", "tablet"]


async def test_an_unknown_outcome_is_logged(run_job_at, sender, caplog):
    sender.outcomes["phone"] = PushOutcome.UNKNOWN

    await run_job_at("06:00")

    assert "unknown outcome" in caplog.text


async def test_a_dead_token_is_deleted_and_a_rejected_one_is_kept(tablet, run_job_at, sender, engine):
    sender.outcomes = {"phone": PushOutcome.DEAD_TOKEN, "tablet": PushOutcome.REJECTED}

    await run_job_at("06:00")

    assert [row.token for row in await list_rows(engine, PushTokenRow)] == ["tablet"]


async def test_a_member_whose_data_raises_does_not_stop_the_others(
    other_alert, client, member_headers, engine, run_job_at, sender
):
    await put_document(client, member_headers, "settings", METRIC_SETTINGS)
    async with engine.begin() as connection:
        await connection.execute(update(UnitSettingsRow).values(length_unit="corrupt"))

    await run_job_at("06:00")

    assert sender.tokens == ["other-phone"]


async def test_an_account_deleted_during_a_send_does_not_lose_the_others_records(
    other_alert, client, member_headers, engine, job, sender, clock
):
    run, may_finish = await start_blocked_run(job, sender, clock)

    (await client.delete("/me", headers=member_headers)).raise_for_status()
    may_finish.set()
    await run

    assert len(await list_rows(engine, AlertSend)) == 1


async def test_deleting_an_account_deletes_its_alert_data(client, member_headers, engine, run_job_at):
    await run_job_at("06:00")

    await client.delete("/me", headers=member_headers)

    assert not {"push_token", "alert_claim", "alert_send"} & await list_nonempty_tables(engine)


async def test_an_alert_disabled_during_a_failing_send_is_not_retried(
    client, member_headers, job, sender, clock, run_job_at
):
    sender.outcomes["phone"] = PushOutcome.FAILED
    run, may_finish = await start_blocked_run(job, sender, clock)
    await replace_saved_beaches(client, member_headers, [build_alert(alertEnabled=False)])
    may_finish.set()
    await run

    await run_job_at("06:01")

    assert len(sender.pushes) == 1


async def test_a_crash_during_a_send_is_logged_once_and_not_retried(job, sender, clock, run_job_at, caplog):
    run, _ = await start_blocked_run(job, sender, clock)
    run.cancel()
    with suppress(asyncio.CancelledError):
        await run

    await run_job_at("06:01", "06:10", "06:11")

    assert len(sender.pushes) == 1
    assert caplog.text.count("claimed but never recorded") == 1


async def test_stopping_finishes_the_batch_in_progress_and_leaves_the_rest_due(
    monkeypatch, other_alert, job, engine, gateway, sender, clock
):
    monkeypatch.setattr("seaward.morning_alerts.job.BATCH_SIZE", 1)
    monkeypatch.setattr("seaward.morning_alerts.job.WORKER_COUNT", 1)
    run, may_finish = await start_blocked_run(job, sender, clock)
    may_finish.set()

    await job.stop()
    await run
    assert len(await list_rows(engine, AlertSend)) == 1

    await AlertJob(engine, gateway, sender, clock).send_due_alerts()
    assert sender.tokens == ["other-phone", "phone"]
