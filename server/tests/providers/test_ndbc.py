from datetime import UTC, datetime

import httpx
import pytest

from seaward.providers.errors import ProviderError
from seaward.providers.ndbc import (
    Measurement,
    StationReport,
    build_history_request,
    parse_history,
    parse_latest,
)

HISTORY_HEADER = "#YY  MM DD hh mm  WVHT  WTMP TIDE\n#yr  mo dy hr mn     m  degC   ft\n"


def parse_rows(*rows):
    return parse_history(httpx.Response(206, text=HISTORY_HEADER + "\n".join(rows)))


def build_measurement(value, minute):
    return Measurement(value=value, time=datetime(2026, 7, 15, 14, minute, tzinfo=UTC))


def test_each_metric_takes_the_newest_row_that_has_it():
    report = parse_rows(
        "2026 07 15 14 50 1.2 MM MM", "2026 07 15 14 40 MM 21.5 MM", "2026 07 15 14 30 1.0 21.0 MM"
    )

    assert report == StationReport(
        water_temp_c=build_measurement(21.5, 40), wave_height_m=build_measurement(1.2, 50)
    )


def test_a_row_of_missing_values_is_not_a_report():
    assert parse_rows("2026 07 15 14 50 MM MM MM") == StationReport()


def test_a_truncated_last_line_is_skipped():
    assert parse_rows("2026 07 15 14 50 1.2 MM MM", "2026 07 15 14 40 MM 2").water_temp_c is None


def test_an_implausible_value_is_unknown():
    assert parse_rows("2026 07 15 14 50 99.0 999.0 MM") == StationReport()


def test_columns_are_found_by_case_sensitive_name():
    text = "#STN WTMP mm hh DD MM YYYY WVHT\nabcd1 19.5 20 14 15 07 2026 MM\n"

    assert parse_latest(httpx.Response(200, text=text)) == {
        "ABCD1": StationReport(water_temp_c=build_measurement(19.5, 20))
    }


def test_a_station_without_a_file_has_no_report():
    assert parse_history(httpx.Response(404, html="<h1>Not Found</h1>")) is None


@pytest.mark.parametrize("text", ["", "<html>\n</html>", HISTORY_HEADER])
def test_a_body_without_rows_is_a_failure(text):
    with pytest.raises(ProviderError):
        parse_history(httpx.Response(200, text=text))


def test_history_is_requested_as_an_uncompressed_range_of_the_upper_case_file(settings):
    request = build_history_request(settings, "abcd1")

    assert request.url.endswith("/realtime2/ABCD1.txt")
    assert request.headers == {"Range": "bytes=0-32767", "Accept-Encoding": "identity"}
