"""Measured water temperature and the nearest buoy report."""

import asyncio
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta

from seaward import units
from seaward.catalog import Beach, load_stations
from seaward.conditions.schemas import (
    BuoyReport,
    BuoyStatus,
    Reading,
    ReadingKind,
    ReadingStation,
    ReadingStatus,
    SourceId,
)
from seaward.conditions.series import SOURCE_NAMES
from seaward.geo import Point, measure_distance_mi
from seaward.local_days import get_day_bounds
from seaward.providers.client import ProviderClient
from seaward.providers.ndbc import (
    Measurement,
    StationReport,
    build_history_request,
    build_latest_request,
    merge_reports,
)
from seaward.units import Metric

MAX_WATER_TEMP_DISTANCE_MI = 15
MAX_WATER_TEMP_AGE = timedelta(hours=3)
MAX_REPORT_SPAN = timedelta(hours=2)
MAX_STATION_CLOCK_ERROR = timedelta(minutes=15)
OBSERVATION_TIME_SHARE = 0.6


@dataclass(frozen=True)
class NearbyStation:
    id: str
    name: str
    is_buoy: bool
    distance_mi: float


@dataclass(frozen=True)
class Observation:
    station: NearbyStation
    report: StationReport
    fetched_at: datetime | None
    has_failed: bool


async def find_observed_water_temp(client: ProviderClient, beach: Beach) -> Reading | None:
    """The nearest measurement that is within 15 mi and under three hours old."""
    now = client.get_current_time()

    def find_measurement(report: StationReport) -> Measurement | None:
        measurement = _filter_since(report.water_temp_c, now - MAX_WATER_TEMP_AGE, now)
        return measurement if measurement and now - measurement.time < MAX_WATER_TEMP_AGE else None

    stations = [each for each in _list_stations(beach) if each.distance_mi <= MAX_WATER_TEMP_DISTANCE_MI]
    for observation in await _observe(client, stations, lambda report: bool(find_measurement(report))):
        if measurement := find_measurement(observation.report):
            station = observation.station
            return Reading(
                beach_id=beach.id,
                metric=Metric.WATER_TEMP,
                value=units.WATER_TEMPERATURE.convert(measurement.value, "degC"),
                unit=units.WATER_TEMPERATURE.unit,
                status=ReadingStatus.AVAILABLE,
                kind=ReadingKind.OBSERVED,
                source=SOURCE_NAMES[SourceId.NDBC],
                source_id=SourceId.NDBC,
                is_satellite_estimate=False,
                observed_at=measurement.time,
                fetched_at=observation.fetched_at,
                station=ReadingStation(
                    id=station.id, name=station.name, distance_mi=round(station.distance_mi, 1)
                ),
                direction_type=None,
            )
    return None


async def find_buoy_report(client: ProviderClient, beach: Beach) -> tuple[BuoyReport | None, BuoyStatus]:
    """The nearest buoy with a report since local midnight."""
    now = client.get_current_time()
    midnight, _ = get_day_bounds(now.astimezone(beach.zone).date(), beach.zone)

    def has_both_metrics(report: StationReport) -> bool:
        return all(_filter_since(each, midnight, now) for each in (report.water_temp_c, report.wave_height_m))

    buoys = [station for station in _list_stations(beach) if station.is_buoy]
    observations = await _observe(client, buoys, has_both_metrics)
    for observation in observations:
        if report := _build_buoy_report(observation, midnight, now):
            return report, BuoyStatus.REPORTED
    has_failed = any(observation.has_failed for observation in observations)
    return None, BuoyStatus.FAILED if has_failed else BuoyStatus.NONE_TODAY


def _list_stations(beach: Beach) -> list[NearbyStation]:
    stations = []
    for station_id in beach.nearest_buoy_ids:
        station = load_stations().buoys[station_id]
        distance_mi = measure_distance_mi(Point(beach.lat, beach.lon), Point(station.lat, station.lon))
        stations.append(NearbyStation(station_id.upper(), station.name, station.type == "buoy", distance_mi))
    return sorted(stations, key=lambda station: station.distance_mi)


async def _observe(
    client: ProviderClient, stations: list[NearbyStation], is_sufficient: Callable[[StationReport], bool]
) -> list[Observation]:
    """Observe `stations` up to the first whose row in the server-wide file is sufficient.

    That file holds only each station's newest row, so the nearer stations need their own history.
    """
    if not stations:
        return []
    client = client.with_time_share(OBSERVATION_TIME_SHARE)
    latest = await client.fetch_or_none(build_latest_request(client.settings))

    def get_latest_report(station: NearbyStation) -> StationReport:
        return (latest.value if latest else {}).get(station.id) or StationReport()

    async def observe_station(station: NearbyStation) -> Observation:
        report = get_latest_report(station)
        fetched_at = latest.fetched_at if latest else None
        if is_sufficient(report):
            return Observation(station, report, fetched_at, has_failed=False)
        history = await client.fetch_or_none(build_history_request(client.settings, station.id))
        if history and history.value:
            merged_report = merge_reports([report, history.value])
            return Observation(station, merged_report, history.fetched_at, history.refresh_failed)
        has_failed = any(result is None or result.refresh_failed for result in (latest, history))
        return Observation(station, report, fetched_at, has_failed)

    last_index = next(
        (index for index, each in enumerate(stations) if is_sufficient(get_latest_report(each))),
        len(stations),
    )
    return await asyncio.gather(*map(observe_station, stations[: last_index + 1]))


def _filter_since(measurement: Measurement | None, start: datetime, now: datetime) -> Measurement | None:
    return measurement if measurement and start <= measurement.time <= now + MAX_STATION_CLOCK_ERROR else None


def _build_buoy_report(observation: Observation, midnight: datetime, now: datetime) -> BuoyReport | None:
    """A report has one time, so it takes the older of its two values' times and drops a much older value."""
    measurements = (observation.report.water_temp_c, observation.report.wave_height_m)
    times = [each.time for each in measurements if each and _filter_since(each, midnight, now)]
    if not times:
        return None
    start = max(midnight, max(times) - MAX_REPORT_SPAN)
    water_temp, wave_height = (_filter_since(each, start, now) for each in measurements)
    return BuoyReport(
        buoy_id=observation.station.id,
        name=observation.station.name,
        distance_mi=round(observation.station.distance_mi, 1),
        time=min(time for time in times if time >= start),
        water_temp_c=water_temp.value if water_temp else None,
        wave_height_m=wave_height.value if wave_height else None,
        source=SOURCE_NAMES[SourceId.NDBC],
    )
