from datetime import UTC, datetime

import httpx
import pytest

from tests.notices.builders import BEACH_ID, FAILURES, OverridableProviders

MARINE_LIFE_PATH = f"/beaches/{BEACH_ID}/marine-life"
PHOTO = {"license_code": "cc-by", "attribution": "(c) Ana", "medium_url": "https://photos.test/1.JPG?4"}


@pytest.fixture
def providers(clock):
    return OverridableProviders(clock)


@pytest.fixture
def provider_transport(providers):
    return httpx.MockTransport(providers)


def build_taxon(taxon_id=1, **overrides):
    return {"id": taxon_id, "name": "Phoca vitulina", "default_photo": PHOTO} | overrides


def serve_taxa(providers, this_month, past_years=()):
    """`past_years` is a list of taxa or a failure."""

    def answer(request):
        taxa = this_month if "year" in request.url.params else past_years
        if callable(taxa):
            return taxa(request)
        return httpx.Response(200, json={"results": [{"count": 3, "taxon": taxon} for taxon in taxa]})

    providers.overrides["species_counts"] = answer


async def get_marine_life(client):
    return (await client.get(MARINE_LIFE_PATH)).raise_for_status().json()


async def test_species_has_its_names_count_credit_and_link(providers, client):
    serve_taxa(providers, [build_taxon(7, preferred_common_name="Harbor Seal", ancestor_ids=[1, 372843])])

    assert (await get_marine_life(client))["thisMonth"] == [
        {
            "taxonId": 7,
            "commonName": "Harbor Seal",
            "scientificName": "Phoca vitulina",
            "group": "seal",
            "count": 3,
            "photoUrl": "https://photos.test/1.JPG?4",
            "attribution": "(c) Ana",
            "licence": "CC BY",
            "sourceUrl": "https://www.inaturalist.org/taxa/7",
        }
    ]


@pytest.mark.parametrize(
    "photo",
    [
        None,
        PHOTO | {"license_code": None, "attribution": "(c) Ana, some rights reserved (CC BY)"},
        PHOTO | {"license_code": "custom"},
        PHOTO | {"attribution": None},
        PHOTO | {"medium_url": "http://photos.test/1.jpg"},
    ],
    ids=["no_photo", "no_licence", "unknown_licence", "no_credit", "not_https"],
)
async def test_species_is_kept_without_a_photo_that_cannot_be_shown(providers, client, photo):
    serve_taxa(providers, [build_taxon(default_photo=photo)])

    [sighting] = (await get_marine_life(client))["thisMonth"]

    assert (sighting["photoUrl"], sighting["attribution"], sighting["licence"]) == (None, None, None)


async def test_short_list_is_followed_by_other_species_from_past_years(providers, client):
    serve_taxa(providers, [build_taxon(1)], [build_taxon(1), build_taxon(2)])

    assert [sighting["taxonId"] for sighting in (await get_marine_life(client))["pastYears"]] == [2]


async def test_long_list_needs_no_request_for_past_years(providers, client):
    serve_taxa(providers, [build_taxon(taxon_id) for taxon_id in range(8)], [build_taxon(9)])

    assert ((await get_marine_life(client))["pastYears"], len(providers.requests)) == ([], 1)


async def test_failure_of_past_years_keeps_this_month(providers, client):
    serve_taxa(providers, [build_taxon()], FAILURES["status_500"])

    marine_life = await get_marine_life(client)

    assert (len(marine_life["thisMonth"]), marine_life["pastYears"]) == (1, None)


async def test_month_is_the_one_at_the_beach(providers, client, clock):
    clock.now = datetime(2027, 1, 1, 3, tzinfo=UTC)

    await get_marine_life(client)

    this_month, past_years = (request.url.params for request in providers.requests)
    assert (this_month["year"], this_month["month"]) == ("2026", "12")
    assert (past_years["d2"], past_years["month"]) == ("2025-12-31", "12")


async def test_great_lakes_beach_asks_for_crayfish_and_not_whales(providers, client):
    await client.get("/beaches/il296528/marine-life")

    params = providers.requests[0].url.params
    assert {"47783", "152871"} & set(params["taxon_id"].split(",")) == {"47783"}
    assert "without_taxon_id" not in params


@pytest.mark.parametrize("failure", FAILURES)
async def test_failure_is_an_error_and_not_an_empty_list(providers, client, failure):
    providers.overrides["species_counts"] = FAILURES[failure]

    response = await client.get(MARINE_LIFE_PATH)

    assert (response.status_code, response.json()["code"]) == (503, "marine_life_unavailable")


async def test_failed_refresh_serves_the_previous_list_with_its_own_time(providers, client, clock):
    previous = await get_marine_life(client)
    providers.overrides["species_counts"] = FAILURES["status_500"]
    clock.advance(days=3)

    assert await get_marine_life(client) == previous
