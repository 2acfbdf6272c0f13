"""The `seaward` command."""

import argparse
import asyncio
import json
import sys
from typing import TypeVar

import httpx
import uvicorn
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from seaward.catalog import load_beaches
from seaward.database import migrate_database
from seaward.logs import LOGGING_CONFIG
from seaward.main import create_api
from seaward.provider_check import check_providers, format_check
from seaward.services import get_system_time
from seaward.settings import DatabaseSettings, Settings
from seaward.websocket.schemas import MAX_MESSAGE_BYTES

SHUTDOWN_TIMEOUT_SECONDS = 10
JONES_BEACH_ID = "ny556753"

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings_or_exit(settings_type: type[SettingsT], hint: str = "") -> SettingsT:
    try:
        return settings_type()
    except ValidationError as error:
        causes = [f"{str(cause['loc'][0]).upper()}: {cause['msg']}" for cause in error.errors()]
        sys.exit(f"Invalid settings. {'; '.join(causes)}. {hint}".rstrip())


def run_server(arguments: argparse.Namespace) -> None:
    settings = load_settings_or_exit(Settings)
    uvicorn.run(
        "seaward.main:create_production_app",
        factory=True,
        host=arguments.host,
        port=arguments.port,
        workers=arguments.workers,
        proxy_headers=bool(settings.trusted_proxies),
        forwarded_allow_ips=settings.trusted_proxies,
        ws_max_size=MAX_MESSAGE_BYTES,
        ws_per_message_deflate=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        log_config=LOGGING_CONFIG,
        access_log=False,
    )


def run_migrations(_arguments: argparse.Namespace) -> None:
    try:
        migrate_database(load_settings_or_exit(DatabaseSettings).database_url)
    except OperationalError as error:
        sys.exit(f"Cannot migrate the database at DATABASE_URL: {error.orig}")


def print_openapi(_arguments: argparse.Namespace) -> None:
    print(json.dumps(create_api().openapi(), indent=2))


def run_provider_checks(arguments: argparse.Namespace) -> None:
    beach = load_beaches().get(arguments.beach_id)
    if beach is None:
        sys.exit(f"The catalog has no beach with the id {arguments.beach_id!r}.")
    settings = load_settings_or_exit(Settings)
    checks = asyncio.run(check_providers(settings, httpx.AsyncHTTPTransport(), get_system_time, beach))
    for check in checks:
        print(format_check(check))
    if not all(check.has_passed for check in checks):
        sys.exit(1)


def main() -> None:
    parser = argparse.ArgumentParser(prog="seaward", description="The Seaward API server")
    commands = parser.add_subparsers(required=True, metavar="COMMAND")

    serve = commands.add_parser("serve", help="run the API server")
    serve.add_argument("--host", default="127.0.0.1", help="address to listen on (default: %(default)s)")
    serve.add_argument("--port", type=int, default=8000, help="port to listen on (default: %(default)s)")
    serve.add_argument("--workers", type=int, default=1, help="process count (default: %(default)s)")
    serve.set_defaults(run=run_server)
    commands.add_parser("migrate", help="upgrade the database schema").set_defaults(run=run_migrations)
    commands.add_parser("openapi", help="print the OpenAPI document").set_defaults(run=print_openapi)

    check = commands.add_parser("check-providers", help="call every provider and print what parsed")
    check.add_argument(
        "beach_id", nargs="?", default=JONES_BEACH_ID, help="sample beach (default: %(default)s)"
    )
    check.set_defaults(run=run_provider_checks)

    arguments = parser.parse_args()
    arguments.run(arguments)
