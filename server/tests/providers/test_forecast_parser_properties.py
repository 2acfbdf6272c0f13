"""Any reply yields either a value that survives the cache, or an error that the gateway expects."""

import json
from datetime import UTC, date, datetime

import httpx
import pytest
from hypothesis import given
from hypothesis import strategies as st

from dev.providers.scenario import Scenario
from dev.providers.transport import REPLY_BUILDERS, StandIn
from dev.settings import DevSettings
from seaward.conditions.primary_model import get_forecast_point
from seaward.providers import erddap, ndbc, open_meteo
from seaward.providers.coops import TideEndpoint
from seaward.providers.errors import ProviderError
from seaward.providers.nws_gridpoints import build_grid_request
from seaward.providers.open_meteo_runs import WeatherModel, build_metadata_request
from tests.stand_ins import OCEAN_BEACH

NOW = datetime(2026, 7, 15, 16, tzinfo=UTC)
SETTINGS = DevSettings(_env_file=None, database_url="postgresql://unused")
POINT = get_forecast_point(OCEAN_BEACH)
TIDES = TideEndpoint(SETTINGS, OCEAN_BEACH.tide_station_id, OCEAN_BEACH.zone)
JSON_REQUESTS = {
    StandIn.OPEN_METEO_MARINE: open_meteo.create_marine_endpoint(SETTINGS, {}).build_request(POINT),
    StandIn.OPEN_METEO_WEATHER: open_meteo.create_weather_endpoint(SETTINGS, {}).build_request(POINT),
    StandIn.OPEN_METEO_METADATA: build_metadata_request(SETTINGS, WeatherModel.HRRR),
    StandIn.NWS_GRIDPOINTS: build_grid_request(SETTINGS, "OKX/10650,13057"),
    StandIn.COOPS: TIDES.build_request(date(2026, 7, 15)),
    StandIn.ERDDAP_MUR: erddap.build_tile_request(SETTINGS.erddap_mur_url, erddap.MUR, POINT),
}
REQUESTS = JSON_REQUESTS | {
    StandIn.NDBC: ndbc.build_history_request(SETTINGS, OCEAN_BEACH.nearest_buoy_ids[0])
}
VALID_BODIES = {
    stand_in: REPLY_BUILDERS[stand_in](httpx.URL(request.url), NOW, Scenario()).content
    for stand_in, request in REQUESTS.items()
}

extreme_values = st.sampled_from(
    [10**30, -1e308, "0001-01-01T00:00:00Z/PT1H", "9999-12-31T23:00:00Z/P9D", "0001-01-01T00:00:00+14:00"]
)
json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(max_size=8) | extreme_values,
    lambda children: (
        st.lists(children, max_size=3) | st.dictionaries(st.text(max_size=4), children, max_size=3)
    ),
    max_leaves=4,
)


def replace_random_node(data, node):
    if not isinstance(node, dict | list) or not node or data.draw(st.integers(0, 9)) == 9:
        return data.draw(json_values)
    key = data.draw(st.sampled_from(list(node) if isinstance(node, dict) else range(len(node))))
    node[key] = replace_random_node(data, node[key])
    return node


def check_parser(request, content):
    try:
        value = request.parse(httpx.Response(200, content=content))
    except (ProviderError, ValueError):
        return
    assert request.value_adapter.validate_json(request.value_adapter.dump_json(value)) == value


@pytest.mark.parametrize("stand_in", JSON_REQUESTS)
@given(data=st.data())
def test_a_reply_with_an_arbitrary_node_is_parsed_or_rejected(stand_in, data):
    reply = replace_random_node(data, json.loads(VALID_BODIES[stand_in]))

    check_parser(REQUESTS[stand_in], json.dumps(reply).encode())


@pytest.mark.parametrize("stand_in", REQUESTS)
@given(data=st.data())
def test_a_reply_with_arbitrary_bytes_is_parsed_or_rejected(stand_in, data):
    body = VALID_BODIES[stand_in]
    start, stop = sorted(data.draw(st.tuples(st.integers(0, len(body)), st.integers(0, len(body)))))

    check_parser(REQUESTS[stand_in], body[:start] + data.draw(st.binary(max_size=8)) + body[stop:])
