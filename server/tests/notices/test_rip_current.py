import pytest

from dev.providers.notices_zones import get_land_zone_id
from seaward.catalog import load_beaches
from tests.notices.builders import BEACH_ID, build_period, build_product, build_segment

HEADER = f"{get_land_zone_id(load_beaches()[BEACH_ID])}-152000-"


def serve_products(providers, *bodies, header=HEADER, issue_date="2026-07-15"):
    """Serve one product per segment body; the last is the newest."""
    entries = []
    for index, body in enumerate(bodies):
        entries.append({"id": f"product-{index}", "issuanceTime": f"{issue_date}T0{index + 7}:15:00Z"})
        text = build_product(build_segment(body, header))
        providers.overrides[f"/products/product-{index}"] = {"productText": text}
    providers.overrides["/products/types"] = {"@graph": entries}


def list_periods(risks):
    return [(risk["severity"], risk["starts"], risk["expires"]) for risk in risks]


async def test_each_period_is_returned_with_the_beach_local_day(providers, get_notices):
    serve_products(providers, build_period("TODAY", "Low") + build_period("THURSDAY", "High"))

    risks, _ = await get_notices("rip_current")

    assert list_periods(risks) == [
        ("low", "2026-07-15T04:00:00Z", "2026-07-16T04:00:00Z"),
        ("high", "2026-07-16T04:00:00Z", "2026-07-17T04:00:00Z"),
    ]


async def test_sub_areas_are_listed_under_the_highest_level(providers, get_notices):
    serve_products(providers, ".TODAY...\nRip Current Risk*...\n   East...Low.\n   West...High.")

    [risk], _ = await get_notices("rip_current")

    assert (risk["severity"], risk["headline"]) == ("high", "High")
    assert [(area["name"], area["level"]) for area in risk["subAreas"]] == [("East", "low"), ("West", "high")]


async def test_previous_product_supplies_today_when_the_newest_starts_tomorrow(providers, get_notices):
    morning = build_period("TODAY", "High") + build_period("THURSDAY", "High")
    serve_products(providers, morning, build_period("THURSDAY", "Low"))

    risks, _ = await get_notices("rip_current")

    assert [risk["severity"] for risk in risks] == ["high", "low"]


async def test_previous_product_ends_where_the_newest_begins(providers, get_notices):
    serve_products(providers, build_period("TODAY", "Low"), build_period("TONIGHT", "High"))

    risks, _ = await get_notices("rip_current")

    assert risks[0]["expires"] == risks[1]["starts"] == "2026-07-15T22:00:00Z"


async def test_previous_low_is_not_used_when_the_newest_product_omits_the_field(providers, get_notices):
    serve_products(providers, build_period("TODAY", "Low"), ".TODAY...\nSurf Height...12 feet.")

    risks, _ = await get_notices("rip_current")

    assert risks == []


async def test_ended_period_is_omitted(providers, get_notices, clock):
    serve_products(providers, build_period("TODAY", "Low") + build_period("THURSDAY", "High"))
    clock.advance(hours=12)

    risks, _ = await get_notices("rip_current")

    assert [risk["severity"] for risk in risks] == ["high"]


@pytest.mark.parametrize(
    "options", [{"header": "CTZ009-152000-"}, {"issue_date": "2026-07-14"}], ids=["other_zone", "old_product"]
)
async def test_product_that_does_not_apply_means_none_issued(providers, get_notices, options):
    serve_products(providers, build_period("TODAY", "High"), **options)

    risks, check = await get_notices("rip_current")

    assert (risks, check["status"]) == ([], "ok")


async def test_office_out_of_season_means_none_issued(providers, get_notices):
    serve_products(providers)

    risks, check = await get_notices("rip_current")

    assert (risks, check["status"]) == ([], "ok")


async def test_unknown_wording_gives_no_value_and_a_partial_check(providers, get_notices):
    serve_products(providers, build_period("TODAY", "Low"), build_period("TODAY", "Extreme"))

    risks, check = await get_notices("rip_current")

    assert (risks, check["status"]) == ([], "partial")
