"""Runs the production command in a subprocess."""

import asyncio
import json
import socket
import subprocess
import sys
from contextlib import asynccontextmanager
from pathlib import Path

import httpx
import pytest

from dev.providers.transport import STAND_IN_URLS
from tests.live_server import wait_until

COMMAND = [sys.executable, "-m", "seaward"]
BASE_ENVIRONMENT = {"PYTHONPATH": str(Path(__file__).parents[1]), "HOME": str(Path.home())}


@pytest.fixture(autouse=True)
def _leave_directory_with_env_file(tmp_path, monkeypatch):
    monkeypatch.chdir(tmp_path)


@pytest.fixture
def closed_port():
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture
def environment(database_url, closed_port):
    provider_urls = {name.upper(): f"http://127.0.0.1:{closed_port}" for name in STAND_IN_URLS}
    return {
        **BASE_ENVIRONMENT,
        **provider_urls,
        "DATABASE_URL": database_url,
        "SESSION_SECRET": "s" * 32,
        "SMTP_URL": f"smtp://127.0.0.1:{closed_port}",
        "MAIL_FROM": "Seaward <sign-in@example.com>",
        "CONTACT_EMAIL": "operator@example.com",
    }


def run_command(name, environment):
    return subprocess.run([*COMMAND, name], env=environment, capture_output=True, text=True)


@asynccontextmanager
async def run_production_server(environment, log_file=subprocess.DEVNULL):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    process = await asyncio.create_subprocess_exec(
        *COMMAND, "serve", f"--port={port}", env=environment, stdout=log_file, stderr=log_file
    )

    async def is_listening():
        try:
            return (await client.get("/health")).is_success
        except httpx.ConnectError:
            return False

    try:
        async with httpx.AsyncClient(base_url=f"http://127.0.0.1:{port}", timeout=30) as client:
            await wait_until(is_listening)
            yield client
    finally:
        process.terminate()
        await process.wait()


def test_the_openapi_document_needs_no_settings():
    document = json.loads(run_command("openapi", BASE_ENVIRONMENT).stdout)

    assert {"ErrorResponse", "ClientMessage", "ServerMessage"} <= document["components"]["schemas"].keys()


def test_migration_needs_only_the_database_url(database_url):
    assert run_command("migrate", BASE_ENVIRONMENT | {"DATABASE_URL": database_url}).returncode == 0


def test_missing_settings_stop_start_up_and_are_named():
    result = run_command("serve", BASE_ENVIRONMENT)

    assert result.returncode == 1
    for name in ["DATABASE_URL", "SESSION_SECRET", "SMTP_URL", "MAIL_FROM", "CONTACT_EMAIL"]:
        assert name in result.stderr


def test_a_short_secret_is_refused_without_being_printed(environment):
    result = run_command("serve", environment | {"SESSION_SECRET": "short-secret"})

    assert "SESSION_SECRET" in result.stderr
    assert "short-secret" not in result.stderr


def test_the_provider_check_refuses_an_unknown_beach():
    result = subprocess.run(
        [*COMMAND, "check-providers", "unknown"], env=BASE_ENVIRONMENT, capture_output=True, text=True
    )

    assert (result.returncode, result.stderr) == (1, "The catalog has no beach with the id 'unknown'.\n")


def test_the_provider_check_fails_when_providers_are_unreachable(environment):
    result = run_command("check-providers", environment)

    assert result.returncode == 1
    assert result.stdout.startswith("FAILED")


async def test_production_has_no_development_routes(environment):
    async with run_production_server(environment) as client:
        assert (await client.get("/dev/mailbox")).status_code == 404


@pytest.mark.parametrize(("trusted_proxies", "expected_limited_count"), [("", 1), ("127.0.0.1", 0)])
async def test_forwarded_addresses_count_only_from_a_trusted_proxy(
    environment, trusted_proxies, expected_limited_count
):
    async with run_production_server(environment | {"TRUSTED_PROXIES": trusted_proxies}) as client:
        responses = [
            await client.post(
                "/auth/request-code",
                headers={"X-Forwarded-For": f"192.0.2.{index}"},
                json={"email": f"member{index}@example.com"},
            )
            for index in range(31)
        ]

    assert [response.status_code for response in responses].count(429) == expected_limited_count


async def test_logs_are_json_lines_without_the_email_address(environment, tmp_path):
    with (tmp_path / "log").open("w") as log_file:
        async with run_production_server(environment, log_file) as client:
            await client.post("/auth/request-code", json={"email": "member@example.com"})

    log = (tmp_path / "log").read_text()
    assert "SMTP delivery failed" in [json.loads(line)["message"] for line in log.splitlines()]
    assert "member@example.com" not in log
