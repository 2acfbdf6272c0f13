"""NDBC's text files of station measurements."""

from datetime import datetime, timedelta
from functools import cache
from http import HTTPStatus

import httpx

from dev.providers.conversions import convert_to_celsius, convert_to_meters
from dev.providers.scenario import Scenario, StationRow
from dev.providers.simulation import simulate_hour
from seaward.catalog import Beach, load_beaches, load_stations
from seaward.providers.hourly import get_hour_index

LATEST_HEADER = (
    "#STN LAT LON YYYY MM DD hh mm WDIR WSPD GST WVHT DPD APD MWD PRES PTDY ATMP WTMP DEWP VIS TIDE\n"
    "#text deg deg yr mo day hr mn degT m/s m/s m sec sec degT hPa hPa degC degC degC nmi ft\n"
)
HISTORY_HEADER = (
    "#YY MM DD hh mm WDIR WSPD GST WVHT DPD APD MWD PRES ATMP WTMP DEWP VIS PTDY TIDE\n"
    "#yr mo dy hr mn degT m/s m/s m sec sec degT hPa degC degC degC nmi hPa ft\n"
)
LATEST_MAX_AGE = timedelta(hours=3)
REPORT_DELAY = timedelta(minutes=15)
LAKE_BUOY_MONTHS = range(5, 11)


def build_station_reply(url: httpx.URL, now: datetime, scenario: Scenario) -> httpx.Response:
    file_name = url.path.rpartition("/")[2].removesuffix(".txt")
    if file_name == "latest_obs":
        return httpx.Response(HTTPStatus.OK, text=LATEST_HEADER + "".join(_list_latest_lines(now, scenario)))
    lines = [
        f"{row.time:%Y %m %d %H %M} MM MM MM {_format_value(row.wave_height_m)} MM MM MM MM MM "
        f"{_format_value(row.water_temp_c)} MM MM MM MM\n"
        for row in _list_rows(file_name, now, scenario)
    ]
    if not lines:
        return httpx.Response(HTTPStatus.NOT_FOUND, html="<h1>Not Found</h1>")
    return httpx.Response(HTTPStatus.OK, text=HISTORY_HEADER + "".join(lines))


def _list_latest_lines(now: datetime, scenario: Scenario) -> list[str]:
    return [
        f"{station_id} {station.lat} {station.lon} {row.time:%Y %m %d %H %M} MM MM MM "
        f"{_format_value(row.wave_height_m)} MM MM MM MM MM MM {_format_value(row.water_temp_c)} MM MM MM\n"
        for station_id, station in load_stations().buoys.items()
        for row in _list_rows(station_id, now, scenario)
        if now - row.time <= LATEST_MAX_AGE
    ]


def _list_rows(station_id: str, now: datetime, scenario: Scenario) -> list[StationRow]:
    if station_id in scenario.station_rows:
        return scenario.station_rows[station_id]
    beach = _index_beaches_by_station().get(station_id)
    is_buoy = beach is not None and load_stations().buoys[station_id].type == "buoy"
    if beach is None or (is_buoy and beach.kind == "great_lake" and now.month not in LAKE_BUOY_MONTHS):
        return []
    hour = simulate_hour(beach, get_hour_index(now))
    time = now - REPORT_DELAY - timedelta(minutes=(now - REPORT_DELAY).minute % 30)
    wave_height_m = convert_to_meters(hour.wave_height_ft) if is_buoy else None
    return [StationRow(time, convert_to_celsius(hour.water_temp_f), wave_height_m)]


@cache
def _index_beaches_by_station() -> dict[str, Beach]:
    return {station_id: beach for beach in load_beaches().values() for station_id in beach.nearest_buoy_ids}


def _format_value(value: float | None) -> str:
    return "MM" if value is None else f"{value:.1f}"
