import asyncio

import pytest

from seaward.notices import service
from seaward.providers.epa_uv import EPA
from seaward.providers.gateway import ProviderGateway
from tests.notices.builders import BEACH_ID, FAILURES

NOTICES_PATH = f"/beaches/{BEACH_ID}/notices"


async def get_statuses(client):
    checks = (await client.get(NOTICES_PATH)).raise_for_status().json()["checks"]
    return {name: check["status"] for name, check in checks.items()}


@pytest.mark.parametrize("failure", FAILURES)
@pytest.mark.parametrize(
    ("path_part", "failed_checks"),
    [
        ("/alerts/active", {"alert"}),
        ("/products", {"ripCurrent"}),
        ("/efservice", {"uv"}),
        ("/points", {"alert", "ripCurrent"}),
    ],
)
async def test_failure_is_reported_by_the_checks_that_depend_on_it(
    providers, client, failure, path_part, failed_checks
):
    providers.overrides[path_part] = FAILURES[failure]

    statuses = await get_statuses(client)

    assert {statuses[name] for name in failed_checks} == {"failed"}


@pytest.mark.parametrize("failure", FAILURES)
@pytest.mark.parametrize(
    ("path_part", "other_check"), [("/alerts/active", "uv"), ("/products", "alert"), ("/efservice", "alert")]
)
async def test_failure_leaves_another_check_intact(providers, client, failure, path_part, other_check):
    providers.overrides[path_part] = FAILURES[failure]

    assert (await get_statuses(client))[other_check] == "ok"


async def test_listed_product_that_fails_to_load_is_not_none_issued(providers, client):
    providers.overrides["/products/types"] = {
        "@graph": [{"id": "p1", "issuanceTime": "2026-07-15T08:00:00Z"}]
    }
    providers.overrides["/products/p1"] = FAILURES["status_500"]

    assert (await get_statuses(client))["ripCurrent"] == "partial"


async def test_alerts_are_served_while_the_uv_provider_hangs(providers, client, monkeypatch):
    monkeypatch.setattr(service, "UV_TIMEOUT_SECONDS", 0.01)
    providers.overrides["/efservice"] = lambda _: asyncio.Event().wait()

    assert await get_statuses(client) == {"alert": "ok", "ripCurrent": "ok", "uv": "failed"}


async def test_alerts_are_served_to_a_client_that_spent_its_uv_budget(client, monkeypatch):
    monkeypatch.setattr(ProviderGateway, "is_client_limited", lambda _, provider, __: provider is EPA)

    assert await get_statuses(client) == {"alert": "ok", "ripCurrent": "ok", "uv": "failed"}


async def test_reply_with_a_failed_check_is_not_cached(providers, client):
    providers.overrides["/efservice"] = FAILURES["status_500"]

    response = await client.get(NOTICES_PATH)

    assert response.headers["cache-control"].endswith("s-maxage=0")
