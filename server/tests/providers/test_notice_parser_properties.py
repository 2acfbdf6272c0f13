"""Arbitrary input yields a value that the cache can store, or the error that marks a malformed reply."""

import json

import httpx
import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic_core import to_json

from seaward.providers import epa_uv, inaturalist, nws_alerts, nws_surf_zone
from tests.notices.builders import build_alert

JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats(allow_nan=False) | st.text(max_size=12),
    lambda children: (
        st.lists(children, max_size=3) | st.dictionaries(st.text(max_size=5), children, max_size=3)
    ),
    max_leaves=5,
)
PHOTO = {"license_code": "cc-by", "attribution": "(c) A", "medium_url": "https://photos.test/1.jpg"}
VALID_BODIES = {
    nws_alerts.parse_alerts: {"features": [build_alert(references=[{"identifier": "a"}])]},
    nws_surf_zone.parse_product_list: {"@graph": [{"id": "a", "issuanceTime": "2026-07-15T08:00:00Z"}]},
    nws_surf_zone.parse_product_text: {"productText": "text"},
    epa_uv.parse_daily_forecast: [{"DATE": "Jul/15/2026", "UV_INDEX": "5"}],
    epa_uv.parse_hourly_forecast: [{"ORDER": 1, "DATE_TIME": "Jul/15/2026 07 AM", "UV_VALUE": 1}],
    inaturalist.parse_species_counts: {
        "results": [
            {"count": 1, "taxon": {"id": 1, "name": "A", "ancestor_ids": [2], "default_photo": PHOTO}}
        ]
    },
}


def corrupt_one_value(body):
    """A strategy for copies of `body` with the value at one path replaced."""
    if isinstance(body, list):
        return JSON_VALUES | corrupt_one_value(body[0]).map(lambda value: [value])
    if isinstance(body, dict):
        return JSON_VALUES | st.sampled_from(list(body)).flatmap(
            lambda key: corrupt_one_value(body[key]).map(lambda value: body | {key: value})
        )
    return JSON_VALUES


@pytest.mark.parametrize("parse", VALID_BODIES, ids=lambda parse: parse.__name__)
@given(data=st.data())
def test_parser_yields_a_serializable_value_or_a_value_error(parse, data):
    content = data.draw(st.binary() | corrupt_one_value(VALID_BODIES[parse]).map(json.dumps))
    try:
        value = parse(httpx.Response(200, content=content))
    except ValueError:
        return
    assert to_json(value)


@given(corrupt_one_value(build_alert()))
def test_damaged_alert_never_yields_an_all_clear(feature):
    result = nws_alerts.parse_alerts(httpx.Response(200, content=json.dumps({"features": [feature]})))

    assert result.alerts or not result.is_complete
