import jwt
import pytest

from seaward.main import create_api
from tests.api import build_auth_headers, get_error, get_token, sign_in

MEMBER_OPERATIONS = [
    (method, path)
    for path, operations in create_api().openapi()["paths"].items()
    for method in operations
    if path.startswith("/me")
]


async def get_status(client, headers):
    return (await client.get("/me", headers=headers)).status_code


async def refresh_token(client, headers):
    return build_auth_headers((await client.post("/auth/refresh", headers=headers)).json()["token"])


def read_claims(headers):
    return jwt.decode(get_token(headers), options={"verify_signature": False})


@pytest.mark.parametrize(("method", "path"), MEMBER_OPERATIONS)
async def test_member_routes_require_a_token(client, method, path):
    assert get_error(await client.request(method, path)) == (401, "unauthorized")


async def test_a_malformed_token_is_refused(client):
    assert await get_status(client, build_auth_headers("not-a-token")) == 401


@pytest.mark.parametrize(("key", "algorithm"), [(jwt.Key.load("k" * 32, "HS256"), "HS256"), (None, "none")])
async def test_a_token_without_the_servers_signature_is_refused(client, member_headers, key, algorithm):
    token = jwt.encode(read_claims(member_headers), key, algorithm)

    assert await get_status(client, build_auth_headers(token)) == 401


@pytest.mark.filterwarnings("ignore:The HMAC key is")
async def test_a_token_with_another_algorithm_is_refused(client, member_headers, settings):
    key = jwt.Key.load(settings.session_secret.get_secret_value(), "HS512")
    token = jwt.encode(read_claims(member_headers), key, "HS512")

    assert await get_status(client, build_auth_headers(token)) == 401


async def test_a_token_expires_after_ninety_days(client, member_headers, clock):
    clock.advance(days=90)

    assert await get_status(client, member_headers) == 401


async def test_a_refreshed_token_outlives_the_original(client, member_headers, clock):
    clock.advance(days=89)
    refreshed_headers = await refresh_token(client, member_headers)
    clock.advance(days=89)

    assert await get_status(client, refreshed_headers) == 200


async def test_a_lost_refresh_reply_leaves_the_old_token_valid(client, member_headers, clock):
    clock.advance(days=1)
    await refresh_token(client, member_headers)

    assert await get_status(client, member_headers) == 200


async def test_sign_out_revokes_every_token_of_the_session(client, member_headers, clock):
    clock.advance(days=1)
    refreshed_headers = await refresh_token(client, member_headers)

    await client.post("/auth/sign-out", headers=refreshed_headers)

    assert await get_status(client, refreshed_headers) == 401
    assert await get_status(client, member_headers) == 401


async def test_sign_out_leaves_other_devices_signed_in(client, mailbox, member_headers):
    second_device_headers = await sign_in(client, mailbox)

    await client.post("/auth/sign-out", headers=member_headers)

    assert await get_status(client, second_device_headers) == 200
