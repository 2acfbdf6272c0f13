from datetime import UTC, datetime

from seaward.notices.schemas import BeachNoticeSummaries
from seaward.notices.window_warnings import list_window_warnings

ALERT = {"type": "alert", "id": "a", "event": "Gale Warning", "severity": "minor"}
RISK = {"type": "rip_current", "id": "r", "label": "Swim risk"}


def get_time(hour):
    return datetime(2026, 7, 15, hour, tzinfo=UTC)


def list_warnings_from_9_to_11(*notices):
    check = {"status": "ok", "checkedAt": get_time(6)}
    all_day = {"starts": get_time(0), "expires": get_time(23)}
    summaries = BeachNoticeSummaries.model_validate(
        {"notices": [all_day | notice for notice in notices], "checks": {"alert": check, "ripCurrent": check}}
    )
    return list_window_warnings(summaries, get_time(9), get_time(11))


def test_alerts_and_moderate_risks_are_named():
    assert list_warnings_from_9_to_11(ALERT, RISK | {"severity": "moderate"}) == [
        "Gale Warning",
        "Moderate swim risk",
    ]


def test_low_risk_is_not_a_warning():
    assert list_warnings_from_9_to_11(RISK | {"severity": "low"}) == []


def test_notices_that_only_touch_the_window_are_omitted():
    assert (
        list_warnings_from_9_to_11(ALERT | {"expires": get_time(9)}, ALERT | {"starts": get_time(11)}) == []
    )


def test_alert_without_an_end_overlaps():
    assert list_warnings_from_9_to_11(ALERT | {"expires": None}) == ["Gale Warning"]


def test_repeated_event_is_named_once():
    assert list_warnings_from_9_to_11(ALERT, ALERT | {"id": "b"}) == ["Gale Warning"]
