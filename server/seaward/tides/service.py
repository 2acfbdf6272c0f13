import asyncio
from collections.abc import Sequence
from datetime import date

from seaward.catalog import Beach, load_stations
from seaward.geo import Point, measure_distance_mi
from seaward.local_days import get_day_bounds
from seaward.providers.client import ProviderClient
from seaward.providers.coops import DATUM, Prediction, TideEndpoint
from seaward.tides.schemas import TideDay, TideDayStatus, TideEvent, Tides, TideStation, TideType

MAX_STATION_DISTANCE_MI = 25
SOURCE = "NOAA Tides & Currents"


def find_tide_station(beach: Beach) -> TideStation | None:
    if beach.kind != "ocean" or beach.tide_station_id is None:
        return None
    station = load_stations().tide_stations[beach.tide_station_id]
    distance_mi = measure_distance_mi(Point(beach.lat, beach.lon), Point(station.lat, station.lon))
    if distance_mi > MAX_STATION_DISTANCE_MI:
        return None
    return TideStation(
        id=beach.tide_station_id,
        name=station.name,
        distance_mi=round(distance_mi, 1),
        datum=DATUM,
        source=SOURCE,
        fetched_at=None,
    )


async def get_tides(client: ProviderClient, beach: Beach, days: Sequence[date]) -> Tides:
    """Return the tides of consecutive local `days`. The uncached days share one provider call."""
    station = find_tide_station(beach)
    if station is None:
        return Tides(beach_id=beach.id, station=None, days=[], previous_event=None, next_event=None)

    endpoint = TideEndpoint(client.settings, station.id, beach.zone)
    await client.prefetch(days, endpoint.build_request, endpoint.build_batch)
    results = await asyncio.gather(*(client.fetch_or_none(endpoint.build_request(day)) for day in days))
    station.fetched_at = min((result.fetched_at for result in results if result), default=None)
    events_by_day = [_build_events(station.id, result.value) if result else [] for result in results]

    first_start = get_day_bounds(days[0], beach.zone)[0]
    last_end = get_day_bounds(days[-1], beach.zone)[1]
    return Tides(
        beach_id=beach.id,
        station=station,
        days=[_build_day(beach, day, events) for day, events in zip(days, events_by_day, strict=True)],
        previous_event=next((each for each in reversed(events_by_day[0]) if each.time < first_start), None),
        next_event=next((each for each in events_by_day[-1] if each.time >= last_end), None),
    )


def has_failed_day(tides: Tides) -> bool:
    return any(day.status == TideDayStatus.FAILED for day in tides.days)


def _build_events(station_id: str, predictions: list[Prediction]) -> list[TideEvent]:
    return [
        TideEvent(station_id=station_id, time=each.time, height_ft=each.height_ft, type=TideType(each.type))
        for each in predictions
    ]


def _build_day(beach: Beach, day: date, nearby_events: list[TideEvent]) -> TideDay:
    start, end = get_day_bounds(day, beach.zone)
    return TideDay(
        date=day,
        status=TideDayStatus.LOADED if nearby_events else TideDayStatus.FAILED,
        events=[event for event in nearby_events if start <= event.time < end],
    )
