"""Dependency aliases shared by the routers. They are async so that FastAPI does not use a thread."""

from collections.abc import AsyncIterator
from typing import Annotated, cast

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel.ext.asyncio.session import AsyncSession

from seaward.catalog import Beach, load_beaches
from seaward.database import open_request_session
from seaward.errors import BeachNotFoundError
from seaward.services import Clock, Services
from seaward.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    return cast(Settings, connection.state.settings)


async def get_services(connection: HTTPConnection) -> Services:
    return cast(Services, connection.state.services)


async def get_engine(connection: HTTPConnection) -> AsyncEngine:
    return cast(AsyncEngine, connection.state.engine)


SettingsDep = Annotated[Settings, Depends(get_settings)]
ServicesDep = Annotated[Services, Depends(get_services)]
EngineDep = Annotated[AsyncEngine, Depends(get_engine)]


async def get_clock(services: ServicesDep) -> Clock:
    return services.clock


async def open_session(engine: EngineDep) -> AsyncIterator[AsyncSession]:
    async with open_request_session(engine) as session:
        yield session


async def get_beach(beach_id: str) -> Beach:
    beach = load_beaches().get(beach_id)
    if beach is None:
        raise BeachNotFoundError
    return beach


ClockDep = Annotated[Clock, Depends(get_clock)]
SessionDep = Annotated[AsyncSession, Depends(open_session, scope="function")]
BeachDep = Annotated[Beach, Depends(get_beach)]
"""The beach named by the `{beach_id}` path parameter."""
