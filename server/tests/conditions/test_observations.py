from datetime import UTC, datetime, timedelta

import pytest

from dev.providers.scenario import StationRow
from dev.providers.transport import FaultMode, StandIn
from seaward.catalog import Buoy, Stations
from seaward.conditions.service import get_conditions
from seaward.units import Metric
from tests.stand_ins import OCEAN_BEACH, count_calls

MILES_PER_DEGREE = 69.093
DISTANCES_MI = {"PIER": 2, "NEAR": 8, "EDGE": 15.1, "FAR": 40}
BEACH = OCEAN_BEACH.model_copy(update={"nearest_buoy_ids": ("FAR", "NEAR", "PIER", "EDGE")})
STATIONS = Stations(
    tide_stations={},
    buoys={
        station_id: Buoy(
            name=station_id.title(),
            lat=BEACH.lat - distance_mi / MILES_PER_DEGREE,
            lon=BEACH.lon,
            type="fixed" if station_id == "PIER" else "buoy",
        )
        for station_id, distance_mi in DISTANCES_MI.items()
    }
    | {"OTHER": Buoy(name="Other", lat=0, lon=0, type="buoy")},
)


@pytest.fixture(autouse=True)
def add_report(monkeypatch, provider_transport, clock):
    """Every station of the beach is silent until a report is added."""
    for module in ("seaward.conditions.observations", "dev.providers.ndbc"):
        monkeypatch.setattr(f"{module}.load_stations", lambda: STATIONS)
    rows = provider_transport.scenario.station_rows
    rows.update({station_id: [] for station_id in STATIONS.buoys})

    def add_report(station_id, water_temp_c=20, wave_height_m=1, **age):
        rows[station_id].append(StationRow(clock() - timedelta(**age), water_temp_c, wave_height_m))

    add_report("OTHER")
    return add_report


async def get_water_temp(provider_client):
    conditions = await get_conditions(provider_client, BEACH)
    return next(reading for reading in conditions.readings if reading.metric == Metric.WATER_TEMP)


async def test_a_close_recent_measurement_outranks_the_model(provider_client, add_report, clock):
    add_report("NEAR", hours=1)

    reading = await get_water_temp(provider_client)

    assert (reading.value, reading.kind, reading.observed_at) == (
        68,
        "observed",
        clock() - timedelta(hours=1),
    )
    assert (reading.station.name, reading.station.distance_mi) == ("Near", 8)


async def test_the_nearest_measurement_is_used(provider_client, add_report):
    add_report("NEAR", minutes=5)
    add_report("PIER", hours=2)

    assert (await get_water_temp(provider_client)).station.id == "PIER"


async def test_a_measurement_at_exactly_15_miles_is_used(monkeypatch, provider_client, add_report):
    monkeypatch.setattr("seaward.conditions.observations.measure_distance_mi", lambda *_points: 15.0)
    add_report("NEAR", hours=1)

    assert (await get_water_temp(provider_client)).kind == "observed"


async def test_a_measurement_just_under_three_hours_old_is_used(provider_client, add_report):
    add_report("NEAR", hours=2, minutes=59)

    assert (await get_water_temp(provider_client)).kind == "observed"


@pytest.mark.parametrize(("station_id", "hours"), [("NEAR", 3), ("EDGE", 1), ("NEAR", -2)])
async def test_an_old_distant_or_future_measurement_leaves_the_model(
    provider_client, add_report, station_id, hours
):
    add_report(station_id, hours=hours)

    assert (await get_water_temp(provider_client)).kind == "modeled"


async def test_the_buoy_is_the_nearest_one_that_reported_today(provider_client, add_report):
    add_report("PIER", minutes=5)
    add_report("EDGE", hours=9)
    add_report("FAR", minutes=5)

    buoy = (await get_conditions(provider_client, BEACH)).buoy

    assert (buoy.buoy_id, buoy.distance_mi, buoy.water_temp_c, buoy.wave_height_m) == ("EDGE", 15.1, 20, 1)


@pytest.mark.parametrize(("minutes", "expected_status"), [(30, "reported"), (31, "none_today")])
async def test_today_starts_at_the_local_midnight(
    provider_client, add_report, clock, minutes, expected_status
):
    clock.now = datetime(2026, 7, 16, 4, 30, tzinfo=UTC)
    add_report("OTHER")
    add_report("NEAR", minutes=minutes)

    assert (await get_conditions(provider_client, BEACH)).buoy_status == expected_status


async def test_values_from_different_rows_take_the_older_time(provider_client, add_report, clock):
    add_report("NEAR", wave_height_m=None, minutes=10)
    add_report("NEAR", water_temp_c=None, minutes=40)

    buoy = (await get_conditions(provider_client, BEACH)).buoy

    assert (buoy.water_temp_c, buoy.wave_height_m, buoy.time) == (20, 1, clock() - timedelta(minutes=40))


async def test_a_much_older_value_is_left_out_of_a_report(provider_client, add_report):
    add_report("NEAR", wave_height_m=None, minutes=10)
    add_report("NEAR", water_temp_c=None, hours=5)

    assert (await get_conditions(provider_client, BEACH)).buoy.wave_height_m is None


async def test_complete_rows_in_the_server_wide_file_need_no_other_call(
    provider_client, provider_transport, add_report
):
    add_report("PIER", minutes=10)
    add_report("NEAR", minutes=10)

    await get_conditions(provider_client, BEACH)

    assert count_calls(provider_transport, StandIn.NDBC) == 1


async def test_a_failed_check_is_not_reported_as_a_silent_buoy(provider_client, provider_transport):
    provider_transport.faults[StandIn.NDBC] = FaultMode.SERVER_ERROR

    assert (await get_conditions(provider_client, BEACH)).buoy_status == "failed"
