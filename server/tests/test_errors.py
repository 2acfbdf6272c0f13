import httpx
import pytest

from seaward.main import create_api
from seaward.middleware import MAX_BODY_BYTES
from tests.api import JONES_BEACH_ID, get_error

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_an_unknown_path_has_the_error_shape(client):
    response = await client.get("/unknown")

    assert (response.status_code, response.json().keys()) == (404, {"code", "message"})


async def test_an_unsupported_method_has_the_error_shape(client):
    assert get_error(await client.delete("/health")) == (405, "method_not_allowed")


async def test_an_unexpected_exception_has_the_error_shape_without_its_message():
    app = create_api()

    @app.get("/failure")
    async def raise_error():
        raise RuntimeError("internal detail")

    transport = httpx.ASGITransport(app, raise_app_exceptions=False)
    async with httpx.AsyncClient(transport=transport) as client:
        response = await client.get("http://test/failure")

    assert get_error(response) == (500, "internal_error")
    assert "internal detail" not in response.text


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"[]", b"\xff\xfe\xfd", b'{"email": "\\ud800@example.com"}', b"[" * 100_000, b"9" * 100_000],
    ids=["empty", "truncated", "array", "not UTF-8", "lone surrogate", "deeply nested", "huge number"],
)
async def test_a_malformed_body_is_refused(client, body):
    response = await client.post("/auth/request-code", headers=JSON_HEADERS, content=body)

    assert get_error(response) == (422, "invalid_request")


async def test_a_validation_error_names_the_field(client):
    response = await client.post("/auth/request-code", json={})

    assert response.json()["message"] == "body.email: Field required"


async def test_an_oversized_body_is_refused_without_effect(client, mailbox):
    body = {"email": "member@example.com", "padding": "x" * MAX_BODY_BYTES}

    assert get_error(await client.post("/auth/request-code", json=body)) == (413, "body_too_large")
    assert not mailbox.messages


async def test_an_endless_chunked_body_is_refused(client):
    async def generate_chunks():
        while True:
            yield b" " * 1024

    response = await client.post("/auth/request-code", headers=JSON_HEADERS, content=generate_chunks())

    assert get_error(response) == (413, "body_too_large")


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/me"),
        ("GET", "/me/saved-beaches"),
        ("POST", "/auth/refresh"),
        ("GET", f"/beaches/{JONES_BEACH_ID}/visibility"),
        ("GET", "/unknown"),
    ],
)
async def test_member_replies_and_errors_are_never_cacheable(client, member_headers, method, path):
    response = await client.request(method, path, headers=member_headers)

    assert response.headers["Cache-Control"] == "private, no-store"
