import asyncio
from uuid import uuid4

import pytest
from sqlmodel import text

from tests.api import get_error, request_code, sign_in


def make_incorrect(verification):
    return verification | {"code": f"{(int(verification['code']) + 1) % 10**8:08}"}


async def send_incorrect_codes(client, verification, attempt_count):
    body = make_incorrect(verification)
    return await asyncio.gather(*(client.post("/auth/verify", json=body) for _ in range(attempt_count)))


async def test_the_mailed_code_signs_in_a_new_member(client, mailbox):
    response = await client.post("/auth/verify", json=await request_code(client, mailbox, "new@example.com"))

    member = response.json()["member"]
    assert (member["email"], member["firstName"]) == ("new@example.com", None)


async def test_email_case_and_surrounding_spaces_do_not_make_a_second_account(client, mailbox):
    await sign_in(client, mailbox, "ana@example.com", first_name="Ana")

    headers = await sign_in(client, mailbox, " Ana@Example.com ")

    assert (await client.get("/me", headers=headers)).json()["firstName"] == "Ana"


async def test_concurrent_first_sign_ins_share_one_account(client, mailbox):
    verifications = [await request_code(client, mailbox) for _ in range(4)]

    responses = await asyncio.gather(*(client.post("/auth/verify", json=body) for body in verifications))

    assert len({response.json()["member"]["id"] for response in responses}) == 1


@pytest.mark.parametrize(
    "email", ["", "ana", "ana@", "a b@example.com", "a@example.com\r\nBcc: b@example.com"]
)
async def test_an_invalid_email_is_refused_without_mail(client, mailbox, email):
    response = await client.post("/auth/request-code", json={"email": email})

    assert get_error(response) == (422, "invalid_request")
    assert not mailbox.messages


@pytest.mark.usefixtures("member_headers")
async def test_the_reply_does_not_reveal_whether_an_account_exists(client):
    known = await client.post("/auth/request-code", json={"email": "member@example.com"})
    unknown = await client.post("/auth/request-code", json={"email": "nobody@example.com"})

    assert known.headers == unknown.headers
    assert known.json() | {"requestId": None} == unknown.json() | {"requestId": None}


@pytest.mark.parametrize("template", [" {} {} ", "{}-{}", "{}\u00a0{}\n"])
async def test_a_pasted_code_with_separators_works(client, mailbox, template):
    verification = await request_code(client, mailbox)
    pasted_code = template.format(verification["code"][:4], verification["code"][4:])

    response = await client.post("/auth/verify", json=verification | {"code": pasted_code})

    assert response.status_code == 200


async def test_the_database_does_not_hold_the_code(client, mailbox, engine):
    code = (await request_code(client, mailbox))["code"]

    async with engine.connect() as connection:
        row = (await connection.execute(text("SELECT * FROM sign_in_request"))).one()

    assert code not in repr(tuple(row))


async def test_a_code_works_once_under_concurrent_requests(client, mailbox):
    verification = await request_code(client, mailbox)

    responses = await asyncio.gather(*(client.post("/auth/verify", json=verification) for _ in range(8)))

    assert sorted(response.status_code for response in responses) == [200] + [400] * 7


async def test_a_code_works_until_just_before_ten_minutes(client, mailbox, clock):
    verification = await request_code(client, mailbox)
    clock.advance(minutes=9, seconds=59)

    assert (await client.post("/auth/verify", json=verification)).status_code == 200


async def test_a_code_expires_after_ten_minutes(client, mailbox, clock):
    verification = await request_code(client, mailbox)
    clock.advance(minutes=10)

    assert get_error(await client.post("/auth/verify", json=verification)) == (400, "code_expired")


async def test_a_code_is_bound_to_its_request_id(client, mailbox):
    verification = await request_code(client, mailbox)

    response = await client.post("/auth/verify", json=verification | {"requestId": str(uuid4())})

    assert get_error(response) == (400, "code_expired")


async def test_a_code_still_works_after_four_incorrect_attempts(client, mailbox):
    verification = await request_code(client, mailbox)
    await send_incorrect_codes(client, verification, 4)

    assert (await client.post("/auth/verify", json=verification)).status_code == 200


async def test_five_incorrect_attempts_end_a_code(client, mailbox):
    verification = await request_code(client, mailbox)
    await send_incorrect_codes(client, verification, 5)

    assert get_error(await client.post("/auth/verify", json=verification)) == (400, "code_attempts_exhausted")


async def test_concurrent_incorrect_attempts_are_all_counted(client, mailbox):
    responses = await send_incorrect_codes(client, await request_code(client, mailbox), 10)

    assert [response.json()["code"] for response in responses].count("code_incorrect") == 4


async def test_attempts_on_another_request_for_the_same_address_do_not_end_a_code(client, mailbox):
    verification = await request_code(client, mailbox)
    await send_incorrect_codes(client, await request_code(client, mailbox), 5)

    assert (await client.post("/auth/verify", json=verification)).status_code == 200
