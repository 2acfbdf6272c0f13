import pytest

from seaward.purge import purge_expired_rows
from tests.api import list_nonempty_tables, post_report, request_code


@pytest.fixture(autouse=True)
async def _create_expiring_rows(client, mailbox, member_headers, other_member_headers):
    report = (await post_report(client, member_headers)).json()
    await client.post(f"/visibility/{report['id']}/flags", headers=other_member_headers)
    await request_code(client, mailbox)


@pytest.mark.parametrize(
    ("elapsed", "expected_purged_tables"),
    [
        ({"minutes": 9}, set()),
        ({"minutes": 10}, {"sign_in_request"}),
        ({"hours": 12}, {"sign_in_request", "visibility_report", "visibility_flag"}),
        ({"days": 1}, {"sign_in_request", "rate_limit_counter", "visibility_report", "visibility_flag"}),
    ],
)
async def test_rows_are_purged_once_they_expire(engine, clock, elapsed, expected_purged_tables):
    tables_before = await list_nonempty_tables(engine)
    clock.advance(**elapsed)

    await purge_expired_rows(engine, clock)

    assert tables_before - await list_nonempty_tables(engine) == expected_purged_tables


async def test_accounts_and_hidden_authors_outlive_their_sessions(engine, clock):
    clock.advance(days=90)

    await purge_expired_rows(engine, clock)

    assert await list_nonempty_tables(engine) == {"member", "hidden_author"}


async def test_a_refreshed_session_is_not_purged(client, engine, clock, member_headers):
    clock.advance(days=89)
    await client.post("/auth/refresh", headers=member_headers)
    clock.advance(days=89)

    await purge_expired_rows(engine, clock)

    assert "member_session" in await list_nonempty_tables(engine)
