import asyncio
from datetime import timedelta

from seaward.accounts.models import Member, MemberSession
from seaward.database import create_database_engine, create_session
from seaward.morning_alerts.job import AlertJob
from seaward.morning_alerts.models import AlertSend, PushTokenRow
from seaward.preferences.models import SavedBeachRow
from tests.morning_alerts.support import list_rows, parse_time
from tests.stand_ins import HAWAII_BEACH

MEMBER_COUNT = 300


async def insert_due_alerts(engine, now):
    members = [Member(email=f"{index}@example.com", created_at=now) for index in range(MEMBER_COUNT)]
    sign_ins = [MemberSession(member_id=member.id, expires_at=now + timedelta(days=1)) for member in members]
    tokens = [
        PushTokenRow(
            token=each.id.hex, session_id=each.id, member_id=each.member_id, platform="ios", updated_at=now
        )
        for each in sign_ins
    ]
    alert = {"beach_id": HAWAII_BEACH.id, "order": 0, "alert_enabled": True, "alert_local_time": "06:00"}
    alerts = [SavedBeachRow(member_id=member.id, alert_due_at=now, **alert) for member in members]
    async with create_session(engine) as session:
        for rows in (members, sign_ins, tokens, alerts):
            session.add_all(rows)
            await session.commit()
    return sorted(row.token for row in tokens)


async def test_two_racing_workers_send_each_alert_once(database_url, engine, gateway, job, sender, clock):
    clock.now = parse_time("06:00")
    expected_tokens = await insert_due_alerts(engine, clock.now)
    other_engine = create_database_engine(database_url)

    await asyncio.gather(
        job.send_due_alerts(), AlertJob(other_engine, gateway, sender, clock).send_due_alerts()
    )
    await other_engine.dispose()

    assert sender.tokens == expected_tokens
    assert len(await list_rows(engine, AlertSend)) == MEMBER_COUNT
