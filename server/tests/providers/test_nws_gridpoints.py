from datetime import UTC, datetime

import httpx
import pytest

from seaward.providers.errors import ProviderError
from seaward.providers.hourly import get_hour_index
from seaward.providers.nws import build_point_request, parse_point
from seaward.providers.nws_gridpoints import fetch_grid_forecast, parse_grid_forecast
from seaward.units import Metric
from tests.providers.counting_provider import create_client
from tests.stand_ins import OCEAN_BEACH

UPDATE_TIME = datetime(2026, 7, 15, 9, 12, tzinfo=UTC)
NOON = get_hour_index(datetime(2026, 7, 15, 12, tzinfo=UTC))
INVALID_POINT = {"type": "https://api.weather.gov/problems/InvalidPoint"}


def build_layer(unit, *intervals):
    values = [{"validTime": f"2026-07-15T{start}", "value": value} for start, value in intervals]
    return {"uom": unit, "values": values}


def build_grid(**layers):
    return httpx.Response(200, json={"properties": {"updateTime": UPDATE_TIME.isoformat(), **layers}})


def build_point(grid_x=5, **changes):
    properties = {"cwa": "OKX", "type": "marine", "gridId": "OKX", "gridX": grid_x, "gridY": 7}
    return httpx.Response(200, json={"properties": properties | changes})


def parse_series(metric, **layers):
    return parse_grid_forecast(build_grid(**layers)).series[metric]


@pytest.mark.parametrize(("duration", "hour_count"), [("PT3H", 3), ("P2D", 48), ("P1DT6H", 30), ("PT90M", 2)])
def test_an_interval_fills_the_hours_that_start_within_it(duration, hour_count):
    layer = build_layer("wmoUnit:m", (f"08:00:00-04:00/{duration}", 0.9144))

    series = parse_series(Metric.WAVE_HEIGHT, waveHeight=layer)

    assert (series.first_hour_index, series.values) == (NOON, [3.0] * hour_count)


def test_hours_outside_every_interval_are_unknown():
    layer = build_layer("wmoUnit:km_h-1", ("12:00:00Z/PT1H", 16), ("14:00:00Z/PT1H", 32))

    series = parse_series(Metric.WIND_SPEED, windSpeed=layer)

    assert [series.get_value(NOON + offset) for offset in range(-1, 4)] == [None, 10, None, 20, None]


@pytest.mark.parametrize(
    "layer",
    [
        build_layer("wmoUnit:m", ("12:00:00Z/P7D", 0)),
        build_layer("wmoUnit:fathom", ("12:00:00Z/P7D", 1)),
        {"values": []},
    ],
    ids=["zero-filled", "unknown unit", "empty"],
)
def test_a_wave_layer_without_a_forecast_is_unknown(layer):
    assert parse_series(Metric.WAVE_HEIGHT, waveHeight=layer).values == []


def test_a_zero_among_wave_heights_is_a_value():
    layer = build_layer("wmoUnit:m", ("12:00:00Z/PT1H", 0), ("13:00:00Z/PT1H", 0.3048))

    assert parse_series(Metric.WAVE_HEIGHT, waveHeight=layer).values == [0, 1]


def test_a_zero_filled_wave_direction_is_unknown():
    layer = build_layer("wmoUnit:degree_(angle)", ("12:00:00Z/P7D", 0))

    forecast = parse_grid_forecast(build_grid(waveDirection=layer, primarySwellDirection=layer))

    assert forecast.wave_direction.values == forecast.series[Metric.SWELL_DIR].values == []


def test_a_period_of_zero_is_unknown():
    layer = build_layer("nwsUnit:s", ("12:00:00Z/PT1H", 0), ("13:00:00Z/PT1H", 9))

    assert parse_series(Metric.WAVE_PERIOD, wavePeriod=layer).get_value(NOON) is None


def test_a_wind_direction_of_zero_is_north():
    layer = build_layer("wmoUnit:degree_(angle)", ("12:00:00Z/PT1H", 0))

    assert parse_series(Metric.WIND_DIR, windDirection=layer).values == [0]


def test_thunder_comes_from_the_weather_layer():
    layer = build_layer(
        None,
        ("12:00:00Z/PT1H", [{"weather": None}]),
        ("13:00:00Z/PT1H", [{"weather": "rain"}, {"weather": "thunderstorms"}]),
    )

    assert parse_series(Metric.THUNDER, weather=layer).values == [0, 1]


def test_coordinates_have_four_decimals_and_no_trailing_zero(settings):
    assert build_point_request(settings, 40.0, -73.500049).url.endswith("/points/40,-73.5")


def test_a_point_without_a_type_is_classified_by_its_zone():
    response = build_point(type=None, forecastZone="https://api.weather.gov/zones/forecast/LMZ741")

    assert parse_point(response).is_marine


def test_a_404_that_is_not_about_coverage_is_a_failure():
    with pytest.raises(ValueError, match="Invalid JSON"):
        parse_point(httpx.Response(404, html="<h1>Not Found</h1>"))


async def test_a_land_cell_is_replaced_by_a_marine_cell_further_out(gateway, provider_transport):
    provider_transport.responses = [build_point(1, type="land"), build_point(2), build_grid()]

    await fetch_grid_forecast(create_client(gateway), OCEAN_BEACH)

    assert provider_transport.requests[-1].url.path == "/gridpoints/OKX/2,7"


async def test_a_beach_outside_every_grid_has_no_forecast(gateway, provider_transport):
    provider_transport.responses = [httpx.Response(404, json=INVALID_POINT), build_point(None, gridId=None)]

    assert await fetch_grid_forecast(create_client(gateway), OCEAN_BEACH) is None


async def test_a_cell_that_no_longer_exists_repeats_the_point_lookup(gateway, provider_transport, clock):
    provider_transport.responses = [build_point(1), build_grid()]
    await fetch_grid_forecast(create_client(gateway), OCEAN_BEACH)
    clock.advance(hours=3)
    provider_transport.responses = [httpx.Response(404), build_point(2), build_grid()]

    result = await fetch_grid_forecast(create_client(gateway), OCEAN_BEACH)

    assert (result.value.updated_at, result.fetched_at) == (UPDATE_TIME, clock())


async def test_a_cell_that_stays_missing_is_a_failure(gateway, provider_transport):
    provider_transport.responses = [build_point(), httpx.Response(404)]

    with pytest.raises(ProviderError, match="does not exist"):
        await fetch_grid_forecast(create_client(gateway), OCEAN_BEACH)
