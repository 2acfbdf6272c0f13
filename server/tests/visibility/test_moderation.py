from uuid import uuid4

import pytest

from tests.api import WAIKIKI_BEACH_ID, get_error, list_reports, post_report, sign_in


@pytest.fixture
async def report_path(client, member_headers):
    return f"/visibility/{(await post_report(client, member_headers)).json()['id']}"


async def test_the_author_deletes_a_report(client, member_headers, report_path):
    await client.delete(report_path, headers=member_headers)

    assert await list_reports(client) == []


async def test_another_member_cannot_delete_a_report(client, other_member_headers, report_path):
    response = await client.delete(report_path, headers=other_member_headers)

    assert get_error(response) == (403, "not_report_author")
    assert len(await list_reports(client)) == 1


async def test_deleting_an_unknown_report_is_refused(client, member_headers):
    response = await client.delete(f"/visibility/{uuid4()}", headers=member_headers)

    assert get_error(response) == (404, "report_not_found")


async def test_the_author_cannot_flag_a_report(client, member_headers, report_path):
    assert get_error(await client.post(f"{report_path}/flags", headers=member_headers)) == (403, "own_report")


async def test_a_visitor_cannot_flag_a_report(client, report_path):
    assert get_error(await client.post(f"{report_path}/flags")) == (401, "unauthorized")


async def test_a_flag_hides_the_report_from_that_member(client, other_member_headers, report_path):
    await client.post(f"{report_path}/flags", headers=other_member_headers)

    assert await list_reports(client, other_member_headers) == []


async def test_a_flag_hides_the_authors_later_reports_even_after_the_flagged_one_is_deleted(
    client, member_headers, other_member_headers, report_path
):
    await client.post(f"{report_path}/flags", headers=other_member_headers)
    await client.delete(report_path, headers=member_headers)

    (await post_report(client, member_headers, WAIKIKI_BEACH_ID)).raise_for_status()

    assert await list_reports(client, other_member_headers, WAIKIKI_BEACH_ID) == []


@pytest.mark.parametrize(("member_count", "expected_report_count"), [(2, 1), (3, 0)])
async def test_flags_from_three_members_hide_a_report_from_everyone(
    client, mailbox, report_path, member_count, expected_report_count
):
    for index in range(member_count):
        headers = await sign_in(client, mailbox, f"reader{index}@example.com")
        await client.post(f"{report_path}/flags", headers=headers)

    assert len(await list_reports(client)) == expected_report_count


async def test_repeated_flags_from_one_member_count_once(client, other_member_headers, report_path):
    for _ in range(3):
        (await client.post(f"{report_path}/flags", headers=other_member_headers)).raise_for_status()

    assert len(await list_reports(client)) == 1
