import httpx
import pytest

from seaward.notices.uv import get_uv_category


def build_hourly_row(order, stamp, value):
    return {"ORDER": order, "DATE_TIME": stamp, "UV_VALUE": value}


async def test_index_of_the_town_lasts_until_local_midnight(providers, get_notices):
    providers.overrides["UVDAILY/CITY/Wantagh/STATE/NY"] = [{"UV_INDEX": "9", "DATE": "Jul/15/2026"}]

    [uv], _ = await get_notices("uv")

    assert (uv["uvIndex"], uv["headline"], uv["expires"]) == (9, "Very High", "2026-07-16T04:00:00Z")


async def test_index_of_zero_is_a_value(providers, get_notices):
    providers.overrides["UVDAILY"] = [{"UV_INDEX": "0", "DATE": "Jul/15/2026"}]

    [uv], _ = await get_notices("uv")

    assert uv["uvIndex"] == 0


async def test_index_dated_yesterday_is_not_shown(providers, get_notices):
    providers.overrides["UVDAILY"] = [{"UV_INDEX": "9", "DATE": "Jul/14/2026"}]

    notices, check = await get_notices("uv")

    assert (notices, check["status"]) == ([], "ok")


async def test_unknown_town_uses_the_hourly_peak_even_if_its_row_is_misdated(providers, get_notices):
    providers.overrides["UVDAILY"] = lambda _: httpx.Response(404, json={"error": "no such place"})
    providers.overrides["UVHOURLY"] = [
        build_hourly_row(2, "Jul/14/2026 01 PM", 8),
        build_hourly_row(1, "Jul/15/2026 12 PM", 7),
    ]

    [uv], _ = await get_notices("uv")

    assert uv["uvIndex"] == 8


async def test_404_without_the_agency_error_body_is_a_failure(providers, get_notices):
    providers.overrides["efservice"] = lambda _: httpx.Response(404, text="<html>Moved</html>")

    _, check = await get_notices("uv")

    assert check["status"] == "failed"


@pytest.mark.parametrize(
    ("indexes", "category"),
    [((0, 2), "low"), ((3, 5), "moderate"), ((6, 7), "high"), ((8, 10), "very_high"), ((11, 16), "extreme")],
)
def test_category_bounds(indexes, category):
    assert {get_uv_category(index) for index in indexes} == {category}
