"""Chooses, per metric, between the primary model, the backup forecast and satellite estimates."""

import asyncio

from seaward.catalog import Beach
from seaward.conditions.primary_model import load_primary_series
from seaward.conditions.satellite import load_satellite_series, prefetch_lake_tile
from seaward.conditions.schemas import ReadingStatus, SourceId
from seaward.conditions.series import SourcedSeries, create_empty_series, list_model_series, select_series
from seaward.providers.client import ProviderClient
from seaward.providers.errors import ProviderError
from seaward.providers.nws_gridpoints import fetch_grid_forecast
from seaward.units import Metric

PRIMARY_TIME_SHARE = 0.5
"""The rest of the caller's time is left for the backup."""

BeachSeries = dict[Metric, SourcedSeries]


async def load_beach_series(client: ProviderClient, beach: Beach) -> BeachSeries:
    primary_client = client.with_time_share(PRIMARY_TIME_SHARE)
    candidates, _ = await asyncio.gather(
        load_primary_series(primary_client, beach), prefetch_lake_tile(primary_client, beach)
    )

    now = client.get_current_time()
    backup_metrics: list[Metric] = [
        metric
        for metric in Metric
        if metric != Metric.WATER_TEMP and not any(each.is_current(now) for each in candidates[metric])
    ]
    has_water_temp = any(each.has_value_at(now) for each in candidates[Metric.WATER_TEMP])
    if not has_water_temp:
        candidates[Metric.WATER_TEMP] += await load_satellite_series(client, beach)
    if backup_metrics:
        for metric, series in await _load_backup_series(client, beach, backup_metrics):
            candidates[metric].append(series)
    return {metric: select_series(candidates[metric], now) for metric in Metric}


async def _load_backup_series(
    client: ProviderClient, beach: Beach, metrics: list[Metric]
) -> list[tuple[Metric, SourcedSeries]]:
    try:
        result = await fetch_grid_forecast(client, beach)
    except ProviderError:
        return [(metric, create_empty_series(SourceId.NWS, ReadingStatus.FAILED)) for metric in metrics]
    if result is None:
        return []
    updated_at = min(result.value.updated_at, result.fetched_at)
    return [
        (metric, SourcedSeries(SourceId.NWS, hourly, updated_at, result.fetched_at, direction_type=direction))
        for metric in metrics
        for hourly, direction in list_model_series(result.value, metric)
    ]
