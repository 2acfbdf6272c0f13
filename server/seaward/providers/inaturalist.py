"""Species counts near a beach from iNaturalist."""

from datetime import date, timedelta

import httpx
from pydantic import BaseModel, Field, TypeAdapter

from seaward.catalog import Beach
from seaward.providers.inaturalist_taxa import (
    FRESHWATER_TAXA,
    LAKE_TAXA,
    OCEAN_TAXA,
    SpeciesGroup,
    index_groups_by_taxon_id,
)
from seaward.providers.request import Provider, ProviderRequest
from seaward.settings import Settings

INATURALIST = Provider(
    name="inaturalist",
    timeout_seconds=15,
    max_concurrency=2,
    calls_per_period=50,
    period_seconds=60,
    daily_call_budget=9_500,
)

SEARCH_RADIUS_KM = 10
MAX_SPECIES_COUNT = 50
THIS_MONTH_LIFETIME = timedelta(days=1)
PAST_YEARS_LIFETIME = timedelta(days=7)
OPEN_LICENCE_NAMES: dict[str | None, str] = {
    "cc0": "CC0",
    "pd": "Public domain",
    "cc-by": "CC BY",
    "cc-by-sa": "CC BY-SA",
    "cc-by-nd": "CC BY-ND",
    "cc-by-nc": "CC BY-NC",
    "cc-by-nc-sa": "CC BY-NC-SA",
    "cc-by-nc-nd": "CC BY-NC-ND",
}

_OCEAN_GROUPS = index_groups_by_taxon_id(OCEAN_TAXA)
_LAKE_GROUPS = index_groups_by_taxon_id(LAKE_TAXA)
_ALL_GROUPS = _OCEAN_GROUPS | _LAKE_GROUPS


class LicensedPhoto(BaseModel):
    url: str
    attribution: str
    licence: str


class SpeciesCount(BaseModel):
    taxon_id: int
    common_name: str | None
    scientific_name: str
    group: SpeciesGroup
    count: int
    photo: LicensedPhoto | None


class _Photo(BaseModel):
    license_code: str | None = None
    attribution: str | None = None
    medium_url: str | None = None


class _Taxon(BaseModel):
    id: int
    name: str
    preferred_common_name: str | None = None
    ancestor_ids: list[int] = []
    default_photo: _Photo | None = None


class _Result(BaseModel):
    count: int = Field(ge=0)
    taxon: _Taxon


class _Reply(BaseModel):
    results: list[_Result]


_COUNTS_ADAPTER = TypeAdapter(list[SpeciesCount])


def build_this_month_request(
    settings: Settings, beach: Beach, today: date
) -> ProviderRequest[list[SpeciesCount]]:
    return _build_request(settings, beach, {"month": today.month, "year": today.year}, THIS_MONTH_LIFETIME)


def build_past_years_request(
    settings: Settings, beach: Beach, today: date
) -> ProviderRequest[list[SpeciesCount]]:
    date_filter: dict[str, int | str] = {"month": today.month, "d2": f"{today.year - 1}-12-31"}
    return _build_request(settings, beach, date_filter, PAST_YEARS_LIFETIME)


def parse_species_counts(response: httpx.Response) -> list[SpeciesCount]:
    return [
        SpeciesCount(
            taxon_id=result.taxon.id,
            common_name=result.taxon.preferred_common_name or None,
            scientific_name=result.taxon.name,
            group=_find_group(result.taxon),
            count=result.count,
            photo=_select_licensed_photo(result.taxon.default_photo),
        )
        for result in _Reply.model_validate_json(response.content).results
    ]


def _build_request(
    settings: Settings, beach: Beach, date_filter: dict[str, int | str], lifetime: timedelta
) -> ProviderRequest[list[SpeciesCount]]:
    if beach.kind == "great_lake":
        taxon_filter = {"taxon_id": ",".join(map(str, _LAKE_GROUPS))}
    else:
        taxon_filter = {
            "taxon_id": ",".join(map(str, _OCEAN_GROUPS)),
            "without_taxon_id": ",".join(map(str, FRESHWATER_TAXA.values())),
        }
    query = httpx.QueryParams(
        lat=beach.lat,
        lng=beach.lon,
        radius=SEARCH_RADIUS_KM,
        quality_grade="research",
        captive="false",
        hrank="species",
        locale="en",
        per_page=MAX_SPECIES_COUNT,
        **date_filter,
        **taxon_filter,
    )
    return ProviderRequest(
        provider=INATURALIST,
        url=f"{settings.inaturalist_url}/v1/observations/species_counts?{query}",
        parse=parse_species_counts,
        value_adapter=_COUNTS_ADAPTER,
        lifetime=lifetime,
    )


def _find_group(taxon: _Taxon) -> SpeciesGroup:
    lineage = [*taxon.ancestor_ids, taxon.id]
    return next((_ALL_GROUPS[each] for each in lineage if each in _ALL_GROUPS), SpeciesGroup.OTHER)


def _select_licensed_photo(photo: _Photo | None) -> LicensedPhoto | None:
    """Only `license_code` states the licence; the attribution text can contradict it."""
    if photo is None or photo.license_code not in OPEN_LICENCE_NAMES:
        return None
    if not (photo.attribution and photo.medium_url and photo.medium_url.startswith("https://")):
        return None
    licence = OPEN_LICENCE_NAMES[photo.license_code]
    return LicensedPhoto(url=photo.medium_url, attribution=photo.attribution, licence=licence)
