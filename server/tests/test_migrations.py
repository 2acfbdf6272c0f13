import io

import psycopg
from alembic import command

from dev.database import create_temporary_database
from seaward.database import build_alembic_config, migrate_database


def test_the_migrations_and_the_models_agree(migrated_database_url):
    config = build_alembic_config(migrated_database_url)
    config.stdout = io.StringIO()

    command.check(config)

    assert "No new upgrade operations detected" in config.stdout.getvalue()


def test_the_downgrades_remove_every_table(database_server_url):
    with create_temporary_database(database_server_url) as url:
        migrate_database(url)

        command.downgrade(build_alembic_config(url), "base")

        with psycopg.connect(url) as connection:
            tables = connection.execute(
                "SELECT tablename FROM pg_tables WHERE schemaname = 'public'"
            ).fetchall()
    assert tables == [("alembic_version",)]
