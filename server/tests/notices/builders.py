"""Builders of provider replies, and a transport that serves them for one beach."""

import httpx

from dev.providers.notices import NoticeStandIns

BEACH_ID = "ny556753"
ZONE_ID = "NYZ179"
ISSUE_STAMP = "415 AM EDT Wed Jul 15 2026"


def build_alert(**overrides):
    properties = {
        "id": "alert-1",
        "status": "Actual",
        "messageType": "Alert",
        "urgency": "Expected",
        "event": "High Surf Advisory",
        "severity": "Moderate",
        "headline": "High Surf Advisory until this evening",
        "description": "* WHAT...Breaking waves\nof 9 feet.",
        "instruction": "Keep off the jetties.",
        "senderName": "NWS Upton NY",
        "sent": "2026-07-15T04:00:00-04:00",
        "onset": "2026-07-15T06:00:00-04:00",
        "expires": "2026-07-15T10:00:00-04:00",
        "ends": "2026-07-15T20:00:00-04:00",
    }
    return {"properties": properties | overrides}


def build_segment(body, header=f"{ZONE_ID}-152000-", stamp=ISSUE_STAMP):
    return f"{header}\nSouth Shore-\n{stamp}\n\n{body}\n\n&&\n\n* High Risk - Currents are likely.\n\n$$\n\n"


def build_product(*segments):
    return f"Surf Zone Forecast\nNational Weather Service New York NY\n{ISSUE_STAMP}\n\n{''.join(segments)}"


def build_period(label, value):
    return f".{label}...\nRip Current Risk*...........{value}. \nUV Index....................High.\n\n"


class OverridableProviders:
    """Answers like the development stand-ins, except for paths that contain a key of `overrides`.

    An override is a JSON body or a function of the request.
    """

    def __init__(self, clock):
        self.clock = clock
        self.stand_ins = NoticeStandIns()
        self.overrides = {}
        self.requests = []

    def __call__(self, request):
        self.requests.append(request)
        for path_part, reply in self.overrides.items():
            if path_part in request.url.path:
                return reply(request) if callable(reply) else httpx.Response(200, json=reply)
        return self.stand_ins.handle_request(request, self.clock())


def raise_timeout(request):
    raise httpx.ReadTimeout("no reply", request=request)


FAILURES = {
    "timeout": raise_timeout,
    "status_429": lambda _: httpx.Response(429),
    "status_500": lambda _: httpx.Response(500),
    "html": lambda _: httpx.Response(200, text="<html><body>Maintenance</body></html>"),
    "empty_body": lambda _: httpx.Response(200),
    "cut_off_body": lambda _: httpx.Response(200, text='{"features": [{"prop'),
    "empty_object": lambda _: httpx.Response(200, json={}),
}
