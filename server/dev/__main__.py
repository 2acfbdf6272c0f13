"""Development entry point: `python -m dev`."""

import argparse
import signal
import sys
from contextlib import ExitStack

import uvicorn

from dev.database import create_temporary_database
from dev.main import create_dev_app
from dev.settings import DevSettings
from seaward.cli import load_settings_or_exit
from seaward.database import migrate_database
from seaward.errors import DATABASE_UNAVAILABLE_ERRORS


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description="The Seaward development server")
    parser.add_argument("--port", type=int, default=8000, help="port to listen on (default: %(default)s)")
    parser.add_argument("--real-providers", action="store_true", help="call the real data providers")
    parser.add_argument(
        "--temporary-database", action="store_true", help="create a database for this run and drop it on exit"
    )
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    settings = load_settings_or_exit(DevSettings, hint="Copy .env.example to .env, and edit it as needed.")
    # Uvicorn re-raises SIGTERM after shutdown. The default action would skip dropping the database.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    with ExitStack() as stack:
        try:
            if arguments.temporary_database:
                settings.database_url = stack.enter_context(create_temporary_database(settings.database_url))
            migrate_database(settings.database_url)
        except DATABASE_UNAVAILABLE_ERRORS as error:
            cause = str(error).splitlines()[0].rpartition("failed: ")[2]
            sys.exit(f"Cannot reach PostgreSQL ({cause}). Start it, or correct DATABASE_URL in .env.")
        app = create_dev_app(settings, arguments.real_providers)
        uvicorn.run(app, host="0.0.0.0", port=arguments.port, access_log=False)


if __name__ == "__main__":
    main()
