from datetime import date

from seaward.catalog import Beach
from seaward.errors import ApiError
from seaward.marine_life.schemas import MarineLife, MarineSighting
from seaward.providers import inaturalist
from seaward.providers.client import ProviderClient
from seaward.providers.errors import ProviderError
from seaward.units import KM_PER_MILE

MIN_SPECIES_COUNT_WITHOUT_PAST_YEARS = 8


class MarineLifeUnavailableError(ApiError):
    status_code = 503
    code = "marine_life_unavailable"
    message = "The observation source did not answer, and no earlier reply is cached."


async def get_marine_life(client: ProviderClient, beach: Beach) -> MarineLife:
    today = client.get_current_time().astimezone(beach.zone).date()
    try:
        result = await client.fetch(inaturalist.build_this_month_request(client.settings, beach, today))
    except ProviderError as error:
        raise MarineLifeUnavailableError from error
    this_month = [_build_sighting(species) for species in result.value]
    return MarineLife(
        year=today.year,
        month=today.month,
        radius_mi=round(inaturalist.SEARCH_RADIUS_KM / KM_PER_MILE),
        this_month=this_month,
        past_years=await _get_past_years(client, beach, today, this_month),
        source="iNaturalist",
        fetched_at=result.fetched_at,
    )


async def _get_past_years(
    client: ProviderClient, beach: Beach, today: date, this_month: list[MarineSighting]
) -> list[MarineSighting] | None:
    if len(this_month) >= MIN_SPECIES_COUNT_WITHOUT_PAST_YEARS:
        return []
    try:
        result = await client.fetch(inaturalist.build_past_years_request(client.settings, beach, today))
    except ProviderError:
        return None
    listed_ids = {sighting.taxon_id for sighting in this_month}
    return [_build_sighting(species) for species in result.value if species.taxon_id not in listed_ids]


def _build_sighting(species: inaturalist.SpeciesCount) -> MarineSighting:
    photo = species.photo
    return MarineSighting(
        taxon_id=species.taxon_id,
        common_name=species.common_name,
        scientific_name=species.scientific_name,
        group=species.group,
        count=species.count,
        photo_url=photo.url if photo else None,
        attribution=photo.attribution if photo else None,
        licence=photo.licence if photo else None,
        source_url=f"https://www.inaturalist.org/taxa/{species.taxon_id}",
    )
