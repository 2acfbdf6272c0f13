"""Beaches without stations, so that every reading is modeled."""

from dev.providers.transport import FaultMode
from seaward.conditions.service import get_conditions
from tests import stand_ins

OCEAN_BEACH = stand_ins.OCEAN_BEACH.model_copy(update={"nearest_buoy_ids": ()})
LAKE_BEACH = stand_ins.LAKE_BEACH.model_copy(update={"nearest_buoy_ids": ()})
HAWAII_BEACH = stand_ins.HAWAII_BEACH.model_copy(update={"nearest_buoy_ids": ()})
REPLY_FAULTS = [mode for mode in FaultMode if mode != FaultMode.HANG]


async def get_readings(client, beach=OCEAN_BEACH):
    return {reading.metric: reading for reading in (await get_conditions(client, beach)).readings}
