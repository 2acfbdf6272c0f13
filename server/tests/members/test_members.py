import pytest

from tests.api import (
    VALUES_BY_DOCUMENT,
    get_error,
    list_nonempty_tables,
    list_reports,
    post_report,
    put_document,
    request_code,
    sign_in,
)


@pytest.mark.parametrize(
    ("typed_name", "expected_name"),
    [("  Mary   Jo\n", "Mary Jo"), ("Zoë", "Zoë"), ("O'Neil", "O'Neil"), ("海", "海"), ("\u202eAna", "Ana")],
)
async def test_a_first_name_is_stored_in_clean_form(client, member_headers, typed_name, expected_name):
    await client.patch("/me", headers=member_headers, json={"firstName": typed_name})

    assert (await client.get("/me", headers=member_headers)).json()["firstName"] == expected_name


@pytest.mark.parametrize("first_name", ["", "   ", "123", "A" * 41, "An\x00a", None])
async def test_an_invalid_first_name_is_refused(client, member_headers, first_name):
    response = await client.patch("/me", headers=member_headers, json={"firstName": first_name})

    assert get_error(response) == (422, "invalid_request")
    assert (await client.get("/me", headers=member_headers)).json()["firstName"] == "Ana"


async def test_a_member_cannot_rename_another_member(client, member_headers, other_member_headers):
    other_member = (await client.get("/me", headers=other_member_headers)).json()

    await client.patch("/me", headers=member_headers, json=other_member | {"firstName": "Changed"})

    assert (await client.get("/me", headers=other_member_headers)).json() == other_member


async def test_deleting_an_account_signs_out_every_device(client, mailbox, member_headers):
    second_device_headers = await sign_in(client, mailbox)

    await client.delete("/me", headers=member_headers)

    assert (await client.get("/me", headers=second_device_headers)).status_code == 401


async def test_deleting_accounts_leaves_only_hashed_rate_limit_counters(
    client, mailbox, engine, member_headers, other_member_headers
):
    for document, value in VALUES_BY_DOCUMENT.items():
        (await put_document(client, member_headers, document, value)).raise_for_status()
    report = (await post_report(client, member_headers)).json()
    await client.post(f"/visibility/{report['id']}/flags", headers=other_member_headers)
    await request_code(client, mailbox)

    await client.delete("/me", headers=member_headers)
    await client.delete("/me", headers=other_member_headers)

    assert await list_nonempty_tables(engine) == {"rate_limit_counter"}


async def test_deleting_an_account_keeps_other_members_data(client, member_headers, other_member_headers):
    await post_report(client, member_headers)
    await post_report(client, other_member_headers)

    await client.delete("/me", headers=member_headers)

    assert [report["firstName"] for report in await list_reports(client, other_member_headers)] == ["Ben"]
