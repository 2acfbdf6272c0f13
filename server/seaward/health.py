"""Liveness and readiness probes."""

from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from seaward.dependencies import SessionDep
from seaward.schemas import ApiModel

router = APIRouter(prefix="/health", tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("")
async def check_liveness() -> Health:
    return Health(status="ok")


@router.get("/ready")
async def check_readiness(session: SessionDep) -> Health:
    await session.exec(select(1))
    return Health(status="ok")
