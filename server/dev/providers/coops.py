"""CO-OPS high and low tide predictions, from a lunar cycle with spring, neap and daily variation."""

import math
from datetime import UTC, datetime, timedelta
from http import HTTPStatus

import httpx

from dev.providers.scenario import Scenario
from dev.providers.simulation import oscillate
from seaward.catalog import Station, load_stations
from seaward.providers.hourly import SECONDS_PER_HOUR

EVENT_INTERVAL_HOURS = 6.2103
SPRING_TIDE_PERIOD_HOURS = 354.4
DIURNAL_PERIOD_HOURS = 23.93


def build_predictions_reply(url: httpx.URL, _now: datetime, scenario: Scenario) -> httpx.Response:
    station_id = url.params["station"]
    station = load_stations().tide_stations[station_id]
    start, last_day = (
        datetime.strptime(url.params[name], "%Y%m%d").replace(tzinfo=UTC)
        for name in ("begin_date", "end_date")
    )
    offset_hours = station.lat * 0.9 + station.lon * 0.6
    first_index, end_index = (
        math.ceil((time.timestamp() / SECONDS_PER_HOUR - offset_hours) / EVENT_INTERVAL_HOURS)
        for time in (start, last_day + timedelta(days=1))
    )
    failed_days = scenario.failed_tide_days.get(station_id, {})
    predictions = []
    for index in range(first_index, end_index):
        hour = offset_hours + index * EVENT_INTERVAL_HOURS
        time = datetime.fromtimestamp(hour * SECONDS_PER_HOUR, UTC)
        if not any(time.astimezone(beach.zone).date() == day for day, beach in failed_days.items()):
            is_high = index % 2 == 0
            height_ft = _simulate_height_ft(station, hour, is_high)
            predictions.append(
                {"t": f"{time:%Y-%m-%d %H:%M}", "v": f"{height_ft:.3f}", "type": "H" if is_high else "L"}
            )
    return httpx.Response(HTTPStatus.OK, json={"predictions": predictions})


def _simulate_height_ft(station: Station, hour: float, is_high: bool) -> float:
    mean_range_ft = max(1.8, (abs(station.lat) - 26) * 0.33)
    amplitude = 0.47 + 0.09 * oscillate(hour, SPRING_TIDE_PERIOD_HOURS)
    inequality = (0.16 if station.lon < -110 else 0.05) * oscillate(hour, DIURNAL_PERIOD_HOURS)
    return mean_range_ft * (0.53 + (amplitude if is_high else -amplitude) + inequality)
