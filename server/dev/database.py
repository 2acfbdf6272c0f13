"""Databases for development runs and tests."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import make_url


def execute_for_database(server_url: str, statement: sql.SQL, database_name: str) -> None:
    with psycopg.connect(server_url, autocommit=True, connect_timeout=5) as connection:
        connection.execute(statement.format(sql.Identifier(database_name)))


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the URL of a new, empty database on the server at `server_url`, and drop it on exit."""
    name = f"seaward_temporary_{secrets.token_hex(6)}"
    execute_for_database(server_url, sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'"), name)
    try:
        yield make_url(server_url).set(database=name).render_as_string(hide_password=False)
    finally:
        execute_for_database(server_url, sql.SQL("DROP DATABASE {} WITH (FORCE)"), name)
