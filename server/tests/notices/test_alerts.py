import httpx
import pytest

from seaward.catalog import load_beaches
from tests.notices.builders import BEACH_ID, FAILURES, build_alert


def serve_alerts(providers, *features):
    providers.overrides["/alerts/active"] = {"features": features}


def get_queried_zone_ids(providers):
    request = next(each for each in providers.requests if each.url.path == "/alerts/active")
    return request.url.params["zone"].split(",")


def build_point(zone_id, **extra_properties):
    grid = {"gridId": None, "gridX": None, "gridY": None}
    return {"properties": {"cwa": "OKX", "forecastZone": f"/zones/{zone_id}", **grid, **extra_properties}}


async def test_alert_is_quoted_with_its_agency_and_utc_times(providers, get_notices):
    serve_alerts(providers, build_alert())

    [alert], _ = await get_notices("alert")

    assert alert["text"] == "* WHAT...Breaking waves\nof 9 feet.\n\nKeep off the jetties."
    assert alert["agency"] == "NWS Upton NY"
    assert (alert["issued"], alert["starts"], alert["expires"]) == (
        "2026-07-15T08:00:00Z",
        "2026-07-15T10:00:00Z",
        "2026-07-16T00:00:00Z",
    )


async def test_empty_feed_is_a_successful_check(providers, get_notices):
    serve_alerts(providers)

    assert await get_notices("alert") == ([], {"status": "ok", "checkedAt": "2026-07-15T16:00:00Z"})


async def test_beach_whose_point_is_marine_is_queried_by_all_three_zones(providers, get_notices):
    beach = load_beaches()[BEACH_ID]

    def answer_point(request):
        is_inland = float(request.url.path.split("/")[-1].split(",")[0]) > beach.lat + 0.005
        point = build_point("NYZ179", county="/zones/NYC059") if is_inland else build_point("ANZ355")
        return httpx.Response(200, json=point)

    providers.overrides = {"/points": answer_point, "/products": {"@graph": []}}

    await get_notices("alert")

    assert get_queried_zone_ids(providers) == ["ANZ355", "NYC059", "NYZ179"]


async def test_unresolved_zone_keeps_matched_alerts_but_makes_the_check_partial(providers, get_notices):
    providers.overrides["/points"] = build_point("ANZ355")
    serve_alerts(providers, build_alert())

    alerts, check = await get_notices("alert")

    assert (len(alerts), check["status"]) == (1, "partial")


async def test_unreadable_alert_keeps_the_others_but_makes_the_check_partial(providers, get_notices):
    serve_alerts(providers, build_alert(), build_alert(id="alert-2", sent="yesterday"))

    alerts, check = await get_notices("alert")

    assert (len(alerts), check["status"]) == (1, "partial")


@pytest.mark.parametrize(
    "overrides",
    [
        {"status": "Test"},
        {"messageType": "Cancel"},
        {"urgency": "Past"},
        {"ends": "2026-07-15T12:00:00-04:00"},
        {"ends": None, "expires": "2026-07-15T11:00:00-04:00"},
    ],
    ids=["test", "cancelled", "past", "ended", "expired_without_end"],
)
async def test_alert_that_is_not_in_force_is_omitted(providers, get_notices, overrides):
    serve_alerts(providers, build_alert(**overrides))

    alerts, check = await get_notices("alert")

    assert (alerts, check["status"]) == ([], "ok")


async def test_update_replaces_the_alert_that_it_references(providers, get_notices):
    update = build_alert(id="alert-2", messageType="Update", references=[{"identifier": "alert-1"}])
    serve_alerts(providers, build_alert(), update)

    alerts, _ = await get_notices("alert")

    assert [alert["id"] for alert in alerts] == ["alert-2"]


async def test_test_message_does_not_replace_an_actual_alert(providers, get_notices):
    test_message = build_alert(id="alert-2", status="Test", references=[{"identifier": "alert-1"}])
    serve_alerts(providers, build_alert(), test_message)

    alerts, _ = await get_notices("alert")

    assert [alert["id"] for alert in alerts] == ["alert-1"]


async def test_alerts_are_deduplicated_by_id_and_not_by_event(providers, get_notices):
    serve_alerts(providers, build_alert(), build_alert(), build_alert(id="alert-2"))

    alerts, _ = await get_notices("alert")

    assert [alert["id"] for alert in alerts] == ["alert-1", "alert-2"]


async def test_alerts_are_sorted_by_descending_severity(providers, get_notices):
    severities = ["Minor", "Unheard-of", "Extreme", "Moderate", "Severe"]
    serve_alerts(providers, *(build_alert(id=severity, severity=severity) for severity in severities))

    alerts, _ = await get_notices("alert")

    assert [alert["severity"] for alert in alerts] == ["extreme", "severe", "moderate", "minor", "unknown"]


async def test_alert_without_optional_fields_falls_back_to_its_event(providers, get_notices):
    serve_alerts(providers, build_alert(headline=None, description=None, instruction=None, onset=None))

    [alert], _ = await get_notices("alert")

    assert (alert["headline"], alert["text"], alert["starts"]) == ("High Surf Advisory", "", alert["issued"])


async def test_alert_disappears_when_it_ends_although_it_is_cached(providers, get_notices, clock):
    serve_alerts(providers, build_alert(ends="2026-07-15T16:00:10Z"))
    await get_notices("alert")
    clock.advance(seconds=10)

    alerts, _ = await get_notices("alert")

    assert alerts == []


async def test_new_alert_appears_on_the_first_request_after_two_minutes(providers, get_notices, clock):
    serve_alerts(providers)
    await get_notices("alert")
    serve_alerts(providers, build_alert())
    clock.advance(minutes=2)

    alerts, _ = await get_notices("alert")

    assert len(alerts) == 1


async def test_failed_refresh_keeps_known_alerts_with_the_last_check_time(providers, get_notices, clock):
    serve_alerts(providers, build_alert())
    await get_notices("alert")
    providers.overrides["/alerts/active"] = FAILURES["status_500"]
    clock.advance(minutes=3)

    alerts, check = await get_notices("alert")

    assert (len(alerts), check) == (1, {"status": "failed", "checkedAt": "2026-07-15T16:00:00Z"})
