"""Satellite water temperature for a beach. Tiles load in the background and never delay a reply."""

from contextlib import suppress
from datetime import timedelta

from seaward.catalog import Beach
from seaward.conditions.primary_model import get_forecast_point
from seaward.conditions.schemas import ReadingStatus, SourceId
from seaward.conditions.series import SourcedSeries, create_empty_series
from seaward.local_days import get_day_bounds
from seaward.providers.client import ProviderClient
from seaward.providers.erddap import GLSEA, MUR, SatelliteTile, build_tile_request
from seaward.providers.errors import ProviderError, ProviderPendingError
from seaward.providers.hourly import HourlySeries, get_hour_index
from seaward.providers.request import ProviderResult

MAX_ESTIMATE_AGE = timedelta(days=7)


async def prefetch_lake_tile(client: ProviderClient, beach: Beach) -> None:
    """No model has lake temperature, so the tile can load while the forecast does."""
    if beach.kind == "great_lake":
        with suppress(ProviderError):
            await _fetch_tile(client, beach, SourceId.GLSEA)


async def load_satellite_series(client: ProviderClient, beach: Beach) -> list[SourcedSeries]:
    """An estimate is not a forecast, so it fills the hours of the current local day only."""
    candidates = []
    for source_id in (SourceId.GLSEA, SourceId.MUR) if beach.kind == "great_lake" else (SourceId.MUR,):
        series = await _load_dataset(client, beach, source_id)
        candidates.append(series)
        if series.hourly.values or series.missing_status == ReadingStatus.PENDING:
            break
    return candidates


async def _fetch_tile(
    client: ProviderClient, beach: Beach, source_id: SourceId
) -> ProviderResult[SatelliteTile]:
    point = get_forecast_point(beach)
    if source_id == SourceId.GLSEA:
        request = build_tile_request(client.settings.erddap_glsea_url, GLSEA, point)
    else:
        request = build_tile_request(client.settings.erddap_mur_url, MUR, point)
    return await client.fetch(request, wait=False)


async def _load_dataset(client: ProviderClient, beach: Beach, source_id: SourceId) -> SourcedSeries:
    try:
        result = await _fetch_tile(client, beach, source_id)
    except ProviderPendingError:
        return create_empty_series(source_id, ReadingStatus.PENDING)
    except ProviderError:
        return create_empty_series(source_id, ReadingStatus.FAILED)

    now = client.get_current_time()
    temperature_f = result.value.find_temperature_f(get_forecast_point(beach))
    if temperature_f is None or not timedelta(0) <= now - result.value.observed_at <= MAX_ESTIMATE_AGE:
        return create_empty_series(source_id, ReadingStatus.UNAVAILABLE)
    hours = range(*map(get_hour_index, get_day_bounds(now.astimezone(beach.zone).date(), beach.zone)))
    hourly = HourlySeries.from_mapping(dict.fromkeys(hours, temperature_f))
    return SourcedSeries(source_id, hourly, result.value.observed_at, result.fetched_at)
