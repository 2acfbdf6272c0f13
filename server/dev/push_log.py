"""A push sender that keeps messages in memory, and the routes that control it and the alert job."""

from collections import deque
from uuid import UUID, uuid4

from fastapi import APIRouter, Request

from seaward.push import PushOutcome, PushToken
from seaward.schemas import ApiModel

MAX_PUSH_COUNT = 200


class LoggedPush(ApiModel):
    id: UUID
    token: str
    title: str
    body: str


class OutcomeSetting(ApiModel):
    outcome: PushOutcome


class PushLog:
    def __init__(self) -> None:
        self.pushes: deque[LoggedPush] = deque(maxlen=MAX_PUSH_COUNT)
        """The accepted pushes, newest first."""
        self.outcome = PushOutcome.ACCEPTED

    async def send(self, token: PushToken, title: str, body: str) -> PushOutcome:
        print(f"Push to {token.token} ({self.outcome}): {title}: {body}", flush=True)
        if self.outcome == PushOutcome.ACCEPTED:
            self.pushes.appendleft(LoggedPush(id=uuid4(), token=token.token, title=title, body=body))
        return self.outcome


def create_push_router(push_log: PushLog) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/pushes")
    async def list_pushes(token: str | None = None) -> list[LoggedPush]:
        return [push for push in push_log.pushes if token in (None, push.token)]

    @router.put("/pushes/outcome", status_code=204)
    async def set_outcome(setting: OutcomeSetting) -> None:
        push_log.outcome = setting.outcome

    @router.post("/morning-alerts/run", status_code=204)
    async def run_alert_job(request: Request) -> None:
        await request.state.alert_job.send_due_alerts()

    return router
