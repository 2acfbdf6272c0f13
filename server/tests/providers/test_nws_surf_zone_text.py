from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from seaward.providers.errors import ProviderError
from seaward.providers.nws_surf_zone_text import parse_zone_forecast
from tests.notices.builders import ISSUE_STAMP, ZONE_ID, build_period, build_product, build_segment

SAMPLE_PRODUCT = build_product(
    build_segment(build_period("TODAY", "Low"), header="NYZ080-152000-"),
    build_segment(
        build_period("TODAY", "High") + ".TONIGHT...\nSwim Risk...\n   East...Low.\n.LABOR DAY...Fog."
    ),
)


def parse_body(body, stamp=ISSUE_STAMP):
    return parse_zone_forecast(build_product(build_segment(body, stamp=stamp)), ZONE_ID)


def list_levels(forecast):
    return [period.risk and period.risk.highest_value.level for period in forecast.periods]


def list_ranges(labels, stamp=ISSUE_STAMP):
    forecast = parse_body("".join(build_period(label, "Low") for label in labels), stamp)
    return ["{:%d %H}-{:%d %H}".format(*period.local_range) for period in forecast.periods]


def test_segment_is_selected_by_zone():
    assert list_levels(parse_zone_forecast(SAMPLE_PRODUCT, "NYZ080")) == ["low"]


def test_risk_field_below_a_heading_with_prose_is_unreadable_not_absent():
    assert parse_body(".TODAY...Sunny.\nRip Current Risk*...High.").has_unreadable_risk


def test_unlisted_zone_has_no_forecast():
    assert parse_zone_forecast(SAMPLE_PRODUCT, "NYZ081") is None


@pytest.mark.parametrize(
    "header", ["NYZ080-179-152000-", "NYZ178>181-152000-", "CTZ009-NYZ179-152000-", "NYZ080-\n179-152000-"]
)
def test_zone_header_is_expanded(header):
    product = build_product(build_segment(build_period("TODAY", "High"), header))

    assert list_levels(parse_zone_forecast(product, ZONE_ID)) == ["high"]


@pytest.mark.parametrize(
    ("labels", "expected_ranges"),
    [
        (["TODAY", "THURSDAY"], ["15 00-16 00", "16 00-17 00"]),
        (["REST OF TODAY", "TONIGHT", "THURSDAY"], ["15 00-15 18", "15 18-16 06", "16 06-17 00"]),
        (["THURSDAY NIGHT"], ["16 18-17 06"]),
        (["THIS AFTERNOON THROUGH THURSDAY", "FRIDAY"], ["15 00-17 00", "17 00-18 00"]),
        (["THURSDAY", "LABOR DAY"], ["16 00-17 00", "17 00-18 00"]),
        (["LABOR DAY"], ["16 00-17 00"]),
        (["TUESDAY", "WEDNESDAY"], ["21 00-22 00", "22 00-23 00"]),
    ],
)
def test_periods_are_dated_from_the_local_issue_time(labels, expected_ranges):
    assert list_ranges(labels) == expected_ranges


def test_tonight_in_a_product_issued_after_midnight_is_the_night_in_progress():
    ranges = list_ranges(["TONIGHT", "WEDNESDAY"], stamp="1240 AM EDT Wed Jul 15 2026")

    assert ranges == ["14 18-15 06", "15 06-16 00"]


@pytest.mark.parametrize(
    "field",
    [
        "Rip Current Risk*......High.",
        "Rip Current Risk.....High *. ",
        "Swim Risk*.....High",
        "Rip Current Risk*.....Moderate to High.",
        "Rip Current Risk*...\n   North of St. Anne.High.\n   South...Low.",
    ],
)
def test_field_layouts(field):
    assert list_levels(parse_body(f".TODAY...\nSurf Height...Low.\n{field}\nWinds...Light.")) == ["high"]


def test_swim_risk_keeps_its_name():
    assert parse_body(".TODAY...\nSwim Risk*...Low.").periods[0].risk.field_name == "Swim risk"


def test_outlook_period_that_opens_with_a_risk_is_read():
    assert list_levels(parse_body(".EXTENDED...\n.FRIDAY...High rip current risk*. Windy.")) == ["high"]


def test_headline_legend_and_other_fields_give_no_value():
    forecast = parse_body("...HIGH RIP CURRENT RISK ON FRIDAY...\n\n.TODAY...\nUV Index...High.")

    assert (list_levels(forecast), forecast.has_unreadable_risk) == ([None], False)


@pytest.mark.parametrize(
    "body",
    [
        build_period("TODAY", "Extreme"),
        build_period("TODAY", "Low, becoming high"),
        build_period("THE WEEKEND", "Low"),
        build_period("THE WEEKEND", "Low") + build_period("LABOR DAY", "Low"),
        ".TODAY...\nRip Current Risk*...Low\n      until noon, then High.",
        ".TODAY...\nRip Current Risk*...\n   East...Low.\n   West...Extreme.",
        ".TODAY...\nRip Current Risk: Low",
        "Rip Current Risk*...Low.",
    ],
)
def test_unknown_layout_gives_no_value_and_is_flagged(body):
    forecast = parse_body(body)

    assert (any(list_levels(forecast)), forecast.has_unreadable_risk) == (False, True)


@pytest.mark.parametrize("text", ["", "<html></html>", SAMPLE_PRODUCT.rstrip("$\n")])
def test_text_without_complete_segments_is_an_error(text):
    with pytest.raises(ProviderError):
        parse_zone_forecast(text, ZONE_ID)


@given(
    start=st.integers(0, len(SAMPLE_PRODUCT)),
    length=st.integers(0, 40),
    replacement=st.text() | st.text(".$&-> \n0123456789", max_size=6),
)
def test_damaged_product_yields_ordered_ranges_or_a_provider_error(start, length, replacement):
    with suppress(ProviderError):
        forecast = parse_zone_forecast(
            SAMPLE_PRODUCT[:start] + replacement + SAMPLE_PRODUCT[start + length :], ZONE_ID
        )
        assert forecast is None or all(
            each.local_range.starts < each.local_range.ends for each in forecast.periods
        )
