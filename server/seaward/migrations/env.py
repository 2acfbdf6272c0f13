"""Alembic environment. It lives inside the package so that an installed wheel can migrate."""

from alembic import context
from sqlalchemy import NullPool, create_engine, func, select
from sqlmodel import SQLModel

import seaward.main  # noqa: F401 (registers every table model for autogenerate)
from seaward.database import CONNECTION_PARAMETERS, build_driver_url
from seaward.settings import DatabaseSettings

MIGRATION_LOCK_ID = 1

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(build_driver_url(database_url), poolclass=NullPool, connect_args=CONNECTION_PARAMETERS)

with engine.begin() as connection:
    # Hosts that deploy at the same time migrate one after the other.
    connection.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_ID)))
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    context.run_migrations()
