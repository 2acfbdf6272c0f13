"""Open-Meteo's series for a beach."""

import asyncio
from collections.abc import Sequence
from datetime import datetime, timedelta

from seaward.catalog import Beach
from seaward.conditions.schemas import ReadingStatus, SourceId
from seaward.conditions.series import SourcedSeries, create_empty_series, list_model_series
from seaward.geo import Point, move_seaward
from seaward.providers.client import ProviderClient
from seaward.providers.open_meteo import (
    MAX_BATCH_SIZE,
    Endpoint,
    OpenMeteoForecast,
    create_marine_endpoint,
    create_weather_endpoint,
)
from seaward.providers.open_meteo_runs import (
    MetadataByModel,
    RunTimes,
    WeatherModel,
    fetch_metadata,
    get_served_run_times,
)
from seaward.providers.request import ProviderResult
from seaward.units import Metric

FORECAST_POINT_DISTANCE_KM = 2.5
WAVE_METRICS = (Metric.WAVE_HEIGHT, Metric.WAVE_PERIOD, Metric.SWELL_DIR)
MARINE_METRICS = (Metric.WATER_TEMP, *WAVE_METRICS)
STATES_OUTSIDE_HRRR = frozenset({"AK", "AS", "GU", "HI", "MP", "PR", "VI"})
MFWAM_FALLBACK_AGE = timedelta(hours=26)


def get_forecast_point(beach: Beach) -> Point:
    """A point off the beach's own side of the land, rounded so that adjacent beaches share a request."""
    point = move_seaward(beach, FORECAST_POINT_DISTANCE_KM)
    return Point(round(point.lat, 2), round(point.lon, 2))


async def prefetch_forecasts(client: ProviderClient, beaches: Sequence[Beach]) -> None:
    """Start batched calls for the `beaches` that are not cached. Later reads join those calls."""
    points = list(dict.fromkeys(map(get_forecast_point, beaches)))
    endpoints = create_endpoints(client, await fetch_metadata(client))
    for start in range(0, len(points), MAX_BATCH_SIZE):
        batch = points[start : start + MAX_BATCH_SIZE]
        await asyncio.gather(
            *(client.prefetch(batch, endpoint.build_request, endpoint.build_batch) for endpoint in endpoints)
        )


async def load_primary_series(client: ProviderClient, beach: Beach) -> dict[Metric, list[SourcedSeries]]:
    point = get_forecast_point(beach)
    metadata = await fetch_metadata(client)
    marine, weather = await asyncio.gather(
        *(client.fetch_or_none(each.build_request(point)) for each in create_endpoints(client, metadata))
    )
    return {
        metric: _list_series(beach, metric, marine if metric in MARINE_METRICS else weather, metadata)
        for metric in Metric
    }


def create_endpoints(client: ProviderClient, metadata: MetadataByModel) -> tuple[Endpoint, Endpoint]:
    run_times = get_served_run_times(metadata, client.get_current_time())
    return (
        create_marine_endpoint(client.settings, run_times),
        create_weather_endpoint(client.settings, run_times),
    )


def _list_series(
    beach: Beach, metric: Metric, result: ProviderResult[OpenMeteoForecast] | None, metadata: MetadataByModel
) -> list[SourcedSeries]:
    if metric == Metric.WATER_TEMP and beach.kind == "great_lake":
        return []
    if result is None:
        return [create_empty_series(SourceId.OPEN_METEO, ReadingStatus.FAILED)]
    # Metadata that arrived after the forecast supplies the run times that were not stored with it.
    run_times = get_served_run_times(metadata, result.fetched_at) | result.value.run_times
    return [
        SourcedSeries(
            source_id=SourceId.OPEN_METEO,
            hourly=hourly,
            observed_at=_find_run_time(beach, metric, run_times, result.fetched_at) or result.fetched_at,
            fetched_at=result.fetched_at,
            missing_status=ReadingStatus.FAILED if result.refresh_failed else ReadingStatus.UNAVAILABLE,
            direction_type=direction_type,
        )
        for hourly, direction_type in list_model_series(result.value, metric)
    ]


def _find_run_time(
    beach: Beach, metric: Metric, run_times: RunTimes, fetched_at: datetime
) -> datetime | None:
    if metric == Metric.WATER_TEMP:
        return run_times.get(WeatherModel.SEA_TEMPERATURE) or run_times.get(WeatherModel.CURRENTS)
    if metric in WAVE_METRICS:
        run_time = run_times.get(WeatherModel.MFWAM)
        if run_time and fetched_at - run_time > MFWAM_FALLBACK_AGE:
            return run_times.get(WeatherModel.ECMWF_WAM, run_time)
        return run_time
    if beach.state in STATES_OUTSIDE_HRRR:
        return run_times.get(WeatherModel.ECMWF_IFS)
    return run_times.get(WeatherModel.HRRR)
