import asyncio
from collections.abc import Iterable
from datetime import datetime

from seaward.catalog import Beach
from seaward.conditions.beach_series import BeachSeries, load_beach_series
from seaward.conditions.observations import find_buoy_report, find_observed_water_temp
from seaward.conditions.schemas import Conditions, Forecast, ForecastHour, ForecastSeries, Provenance, Reading
from seaward.conditions.series import INCOMPLETE_STATUSES
from seaward.conditions.wind import classify_wind
from seaward.local_days import get_day_bounds, list_local_days
from seaward.providers.client import ProviderClient
from seaward.providers.hourly import get_hour_index, get_hour_start
from seaward.units import METRIC_UNITS, Metric

FORECAST_DAY_COUNT = 7


async def get_conditions(client: ProviderClient, beach: Beach) -> Conditions:
    series, observed_water_temp, (buoy, buoy_status) = await asyncio.gather(
        load_beach_series(client, beach),
        find_observed_water_temp(client, beach),
        find_buoy_report(client, beach),
    )
    now = client.get_current_time()
    wind_direction_deg = series[Metric.WIND_DIR].hourly.get_value(get_hour_index(now))
    return Conditions(
        beach_id=beach.id,
        readings=build_readings(beach, series, observed_water_temp, now),
        wind_relation=classify_wind(wind_direction_deg, beach.shore_normal_deg),
        buoy=buoy,
        buoy_status=buoy_status,
    )


async def get_forecast(client: ProviderClient, beach: Beach) -> Forecast:
    series = await load_beach_series(client, beach)
    days = list_local_days(client.get_current_time(), beach.zone, FORECAST_DAY_COUNT)
    start, end = get_day_bounds(days[0], beach.zone)[0], get_day_bounds(days[-1], beach.zone)[1]
    return build_forecast(beach, series, range(get_hour_index(start), get_hour_index(end)))


def build_readings(
    beach: Beach, series: BeachSeries, observed_water_temp: Reading | None, now: datetime
) -> list[Reading]:
    hour = get_hour_index(now)
    readings = {}
    for metric, each in series.items():
        value = each.hourly.get_value(hour)
        readings[metric] = Reading(
            **dict(each.describe(range(hour, hour + 1))),
            beach_id=beach.id,
            metric=metric,
            value=value,
            unit=METRIC_UNITS[metric],
            station=None,
            direction_type=None if value is None else each.direction_type,
        )
    if observed_water_temp:
        readings[Metric.WATER_TEMP] = observed_water_temp
    return list(readings.values())


def build_forecast(beach: Beach, series: BeachSeries, hours: range) -> Forecast:
    return Forecast(
        beach_id=beach.id,
        hours=[_build_hour(beach, series, hour) for hour in hours],
        series=ForecastSeries(
            wave_height=series[Metric.WAVE_HEIGHT].describe(hours),
            wave_period=series[Metric.WAVE_PERIOD].describe(hours),
            wind_speed=series[Metric.WIND_SPEED].describe(hours),
            wind_gust=series[Metric.WIND_GUST].describe(hours),
            wind_direction=series[Metric.WIND_DIR].describe(hours),
            water_temp=series[Metric.WATER_TEMP].describe(hours),
            air_temp=series[Metric.AIR_TEMP].describe(hours),
            rain_chance=series[Metric.RAIN_CHANCE].describe(hours),
            thunder=series[Metric.THUNDER].describe(hours),
        ),
    )


def has_incomplete_source(provenances: Iterable[Provenance]) -> bool:
    return any(provenance.status in INCOMPLETE_STATUSES for provenance in provenances)


def _build_hour(beach: Beach, series: BeachSeries, hour: int) -> ForecastHour:
    values = {metric: each.hourly.get_value(hour) for metric, each in series.items()}
    return ForecastHour(
        time=get_hour_start(hour),
        wave_height_ft=values[Metric.WAVE_HEIGHT],
        wave_period_s=values[Metric.WAVE_PERIOD],
        wind_mph=values[Metric.WIND_SPEED],
        gust_mph=values[Metric.WIND_GUST],
        wind_direction_deg=values[Metric.WIND_DIR],
        wind_relation=classify_wind(values[Metric.WIND_DIR], beach.shore_normal_deg),
        water_temp_f=values[Metric.WATER_TEMP],
        air_temp_f=values[Metric.AIR_TEMP],
        rain_chance_pct=values[Metric.RAIN_CHANCE],
        thunder=None if values[Metric.THUNDER] is None else bool(values[Metric.THUNDER]),
    )
