from datetime import UTC, datetime, timedelta

import httpx
import pytest
from pydantic import SecretStr

from dev.settings import DevSettings
from seaward.geo import Point
from seaward.providers.errors import ProviderError
from seaward.providers.hourly import get_hour_index
from seaward.providers.open_meteo import create_marine_endpoint, create_weather_endpoint
from seaward.providers.open_meteo_runs import ModelMetadata
from seaward.units import Metric

SETTINGS = DevSettings(_env_file=None, database_url="postgresql://unused")
MARINE = create_marine_endpoint(SETTINGS, {})
WEATHER = create_weather_endpoint(SETTINGS, {})
POINT = Point(40.57, -73.5)
START = datetime(2026, 11, 1, 5, tzinfo=UTC)
HOUR = get_hour_index(START)


def build_location(**columns):
    """Each column is a unit followed by its hourly values."""
    return {
        "utc_offset_seconds": 0,
        "hourly_units": {name: column[0] for name, column in columns.items()},
        "hourly": {
            "time": [(HOUR + offset) * 3600 for offset in range(2)],
            **{name: column[1:] for name, column in columns.items()},
        },
    }


def parse(endpoint, location):
    return endpoint.build_request(POINT).parse(httpx.Response(200, json=location))


def test_marine_values_are_converted_and_rounded():
    location = build_location(wave_height=["m", 0.92, None], sea_surface_temperature=["°C", 20, 20.55])

    series = parse(MARINE, location).series

    assert series[Metric.WAVE_HEIGHT].values == [3.0]
    assert series[Metric.WATER_TEMP].values == [68.0, 69.0]


@pytest.mark.parametrize(("unit", "value"), [("m/s", 4.5), ("km/h", 16), ("mp/h", 10.2)])
def test_wind_is_converted_from_the_unit_that_the_reply_states(unit, value):
    series = parse(WEATHER, build_location(wind_speed_10m=[unit, value, value])).series

    assert series[Metric.WIND_SPEED].get_value(HOUR) == 10


def test_the_gust_of_an_hour_is_the_one_stamped_at_its_end():
    series = parse(WEATHER, build_location(wind_gusts_10m=["mp/h", 11, 22])).series

    assert series[Metric.WIND_GUST].get_value(HOUR) == 22


def test_a_gust_below_the_wind_speed_is_kept():
    location = build_location(wind_speed_10m=["mp/h", 9, 9], wind_gusts_10m=["mp/h", 7, 7])

    assert parse(WEATHER, location).series[Metric.WIND_GUST].get_value(HOUR) == 7


def test_only_thunderstorm_codes_mean_thunder():
    series = parse(WEATHER, build_location(weather_code=["wmo code", 82, 95])).series

    assert series[Metric.THUNDER].values == [0, 1]


def test_an_all_zero_wave_series_is_unknown():
    forecast = parse(MARINE, build_location(wave_height=["m", 0, 0], wave_direction=["°", 0, 0]))

    assert Metric.WAVE_HEIGHT not in forecast.series
    assert forecast.wave_direction.values == []


def test_a_zero_among_wave_heights_is_a_value():
    series = parse(MARINE, build_location(wave_height=["m", 0, 0.3])).series

    assert series[Metric.WAVE_HEIGHT].values == [0, 1]


def test_a_column_with_an_undefined_unit_is_unknown():
    series = parse(MARINE, build_location(wave_height=["m", 1, 1], wave_period=["undefined", 8, 8])).series

    assert series[Metric.WAVE_PERIOD].values == []


def test_an_hour_without_swell_has_no_swell_direction():
    location = build_location(
        wave_height=["m", 1, 1], swell_wave_height=["m", 0.5, 0], swell_wave_direction=["°", 140, 180]
    )

    assert parse(MARINE, location).series[Metric.SWELL_DIR].values == [140]


def test_times_are_requested_as_unix_times_in_gmt():
    params = httpx.URL(WEATHER.build_request(POINT).url).params

    assert (params["timeformat"], params["timezone"]) == ("unixtime", "GMT")


def test_the_utc_offset_is_not_added_to_unix_times():
    location = build_location(wave_height=["m", 1, 1]) | {"utc_offset_seconds": -14400}

    assert parse(MARINE, location).series[Metric.WAVE_HEIGHT].first_hour_index == HOUR


def test_a_lake_cell_above_sea_level_keeps_its_waves():
    location = build_location(wave_height=["m", 0.3, 0.3]) | {"elevation": 176}

    assert parse(MARINE, location).series[Metric.WAVE_HEIGHT].values == [1, 1]


def test_a_batch_is_matched_by_index_and_not_by_echoed_coordinates():
    locations = [build_location(wave_height=["ft", height, height]) | {"latitude": 1} for height in (2, 5)]

    forecasts = MARINE.build_batch([POINT, Point(21, -157)]).parse(httpx.Response(200, json=locations))

    assert [forecast.series[Metric.WAVE_HEIGHT].values[0] for forecast in forecasts] == [2, 5]


def test_a_batch_with_too_few_locations_is_rejected():
    with pytest.raises(ProviderError, match="1 locations"):
        MARINE.build_batch([POINT, Point(21, -157)]).parse(httpx.Response(200, json=build_location()))


def test_a_column_of_another_length_than_the_times_is_rejected():
    with pytest.raises(ProviderError, match="length"):
        parse(MARINE, build_location(wave_height=["m", 1]))


def test_the_api_key_is_sent_in_a_header_and_is_not_part_of_the_cache_key():
    settings = SETTINGS.model_copy(update={"open_meteo_api_key": SecretStr("example-key")})

    request = create_marine_endpoint(settings, {}).build_request(POINT)

    assert request.headers == {"X-Api-Key": "example-key"}
    assert "example-key" not in request.cache_key + repr(request)


def test_another_base_url_gives_another_cache_key():
    settings = SETTINGS.model_copy(update={"open_meteo_marine_url": "https://other.invalid"})

    request = create_marine_endpoint(settings, {}).build_request(POINT)

    assert request.cache_key != MARINE.build_request(POINT).cache_key


@pytest.mark.parametrize(("age_minutes", "expected"), [(10, START), (9, START - timedelta(hours=6))])
def test_a_run_counts_only_after_it_has_reached_every_server(age_minutes, expected):
    metadata = ModelMetadata(last_run_availability_time=START, update_interval_seconds=6 * 3600)

    assert metadata.get_served_run_time(START + timedelta(minutes=age_minutes)) == expected
