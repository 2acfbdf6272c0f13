import pytest

from tests.api import LIMITS, METRIC_SETTINGS, build_saved_beach, get_document, get_error, put_document


def build_saved_beaches(beach_count):
    return [build_saved_beach(f"{index:064}", order=index) for index in range(beach_count)]


async def test_saved_beaches_are_sorted_by_order(client, member_headers):
    first, second = build_saved_beach("z", order=1), build_saved_beach("a", order=5)

    await put_document(client, member_headers, "saved-beaches", [second, first])

    assert (await get_document(client, member_headers, "saved-beaches"))["value"] == [first, second]


async def test_two_thousand_beaches_outside_the_catalog_are_kept(client, member_headers):
    saved_beaches = build_saved_beaches(2_000)

    await put_document(client, member_headers, "saved-beaches", saved_beaches)

    assert (await get_document(client, member_headers, "saved-beaches"))["value"] == saved_beaches


@pytest.mark.parametrize(
    ("document", "value"),
    [
        ("saved-beaches", [build_saved_beach(alertEnabled=True, alertLocalTime="05:00")]),
        ("saved-beaches", [build_saved_beach(alertLocalTime="08:59")]),
        ("saved-beaches", [build_saved_beach(alertLocalTime="09:00")]),
        ("limits", LIMITS | {"maxWaveFt": 0, "maxWindMph": 0, "maxGustMph": 0}),
        ("limits", LIMITS | {"maxWaveFt": 30, "maxWindMph": 60, "maxGustMph": 80}),
        ("limits", LIMITS | {"maxWaveFt": 1 / 0.3048}),
    ],
)
async def test_boundary_and_fractional_values_are_stored_exactly(client, member_headers, document, value):
    await put_document(client, member_headers, document, value)

    assert (await get_document(client, member_headers, document))["value"] == value


@pytest.mark.parametrize(
    ("document", "value"),
    [
        ("saved-beaches", [build_saved_beach(alertLocalTime="04:59")]),
        ("saved-beaches", [build_saved_beach(alertLocalTime="09:01")]),
        ("saved-beaches", [build_saved_beach(alertLocalTime="6:00")]),
        ("saved-beaches", [build_saved_beach(alertLocalTime="06:00\n")]),
        ("saved-beaches", [build_saved_beach(order=-1)]),
        ("saved-beaches", [build_saved_beach(order=2**63)]),
        ("saved-beaches", [build_saved_beach("a\x00b")]),
        ("saved-beaches", [build_saved_beach(), build_saved_beach(order=1)]),
        ("saved-beaches", build_saved_beaches(2_001)),
        ("limits", LIMITS | {"maxWaveFt": 30.1}),
        ("limits", LIMITS | {"maxWaveFt": -0.1}),
        ("limits", LIMITS | {"maxWindMph": 61}),
        ("limits", LIMITS | {"maxGustMph": 81}),
        ("limits", LIMITS | {"maxWaveFt": None}),
        ("limits", LIMITS | {"maxWaveFt": True}),
        ("settings", METRIC_SETTINGS | {"temperatureUnit": "kelvin"}),
    ],
)
async def test_an_invalid_value_is_refused_with_nothing_stored(client, member_headers, document, value):
    response = await put_document(client, member_headers, document, value)

    assert get_error(response) == (422, "invalid_request")
    assert (await get_document(client, member_headers, document))["revision"] == 0
