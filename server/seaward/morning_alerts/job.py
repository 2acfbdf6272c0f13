"""The once-a-minute job. Any number of processes may run it at the same time."""

import asyncio
import logging
from collections.abc import Iterator

from sqlalchemy.ext.asyncio import AsyncEngine

from seaward.database import create_session
from seaward.morning_alerts.claims import claim_alerts, list_due_alerts
from seaward.morning_alerts.decision import AlertKey
from seaward.morning_alerts.deliveries import close_abandoned_claims, deliver_alert, record_deliveries
from seaward.morning_alerts.outlook import list_catalog_beaches, load_outlooks
from seaward.providers.client import ProviderClient
from seaward.providers.gateway import ProviderGateway
from seaward.push import PushSender
from seaward.services import Clock

logger = logging.getLogger(__name__)

# A crash loses at most BATCH_SIZE * WORKER_COUNT claimed alerts.
BATCH_SIZE = 25
WORKER_COUNT = 4
OUTLOOK_TIMEOUT_SECONDS = 10


class AlertJob:
    def __init__(
        self, engine: AsyncEngine, gateway: ProviderGateway, sender: PushSender, clock: Clock
    ) -> None:
        self._engine = engine
        self._gateway = gateway
        self._sender = sender
        self._clock = clock
        self._run_lock = asyncio.Lock()
        self._is_stopping = False

    async def send_due_alerts(self) -> None:
        async with self._run_lock:
            async with create_session(self._engine) as session:
                await close_abandoned_claims(session, self._clock())
                keys = await list_due_alerts(session, self._clock())
            batches = (keys[start : start + BATCH_SIZE] for start in range(0, len(keys), BATCH_SIZE))
            await asyncio.gather(*(self._run_worker(batches) for _ in range(WORKER_COUNT)))

    async def stop(self) -> None:
        """Wait for the batches in progress and start no more, so that a deployment loses no alert."""
        self._is_stopping = True
        async with self._run_lock:
            return

    async def _run_worker(self, batches: Iterator[list[AlertKey]]) -> None:
        for keys in batches:
            if self._is_stopping:
                return
            try:
                await self._process_batch(keys)
            except Exception:
                logger.exception("A batch of alerts failed", extra={"alert_count": len(keys)})

    async def _process_batch(self, keys: list[AlertKey]) -> None:
        client = ProviderClient.create_for_job(self._gateway, OUTLOOK_TIMEOUT_SECONDS)
        outlooks = await load_outlooks(client, list_catalog_beaches(key.beach_id for key in keys))
        async with create_session(self._engine) as session:
            decisions = await claim_alerts(session, keys, outlooks, self._clock())
        deliveries = await asyncio.gather(
            *(deliver_alert(self._sender, decision, decision.body) for decision in decisions if decision.body)
        )
        if deliveries:
            async with create_session(self._engine) as session:
                await record_deliveries(session, deliveries, self._clock())
