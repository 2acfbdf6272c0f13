from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

import httpx
import pytest

from seaward.providers.coops import Prediction, TideEndpoint, parse_predictions
from seaward.providers.errors import ProviderError

DAY = date(2026, 7, 15)


@pytest.fixture
def endpoint(settings):
    return TideEndpoint(settings, "TEC0001", ZoneInfo("America/Chicago"))


def build_reply(*events):
    predictions = [{"t": f"2026-07-{time}", "v": "-0.26", "type": type_} for time, type_ in events]
    return httpx.Response(200, json={"predictions": predictions})


def test_times_are_utc_and_heights_can_be_negative():
    expected = Prediction(time=datetime(2026, 7, 15, 3, 7, tzinfo=UTC), height_ft=-0.3, type="L")

    assert parse_predictions(build_reply(("15 03:07", "L"))) == [expected]


def test_an_error_with_status_200_is_a_failure():
    with pytest.raises(ValueError, match="predictions"):
        parse_predictions(httpx.Response(200, json={"error": {"message": "No data"}}))


def test_one_day_is_requested_with_a_day_of_padding_on_each_side(endpoint):
    params = httpx.URL(endpoint.build_request(DAY).url).params

    assert (params["station"], params["begin_date"], params["end_date"]) == (
        "TEC0001",
        "20260714",
        "20260717",
    )


def test_a_day_that_the_reply_skips_is_a_failure(endpoint):
    with pytest.raises(ProviderError, match="does not cover"):
        endpoint.build_request(DAY).parse(build_reply(("15 01:00", "H"), ("16 08:00", "L")))


def test_a_day_between_two_consecutive_events_is_covered(endpoint):
    predictions = endpoint.build_request(DAY).parse(build_reply(("15 04:30", "H"), ("16 05:30", "L")))

    assert len(predictions) == 2
