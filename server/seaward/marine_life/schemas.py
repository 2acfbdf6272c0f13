from datetime import datetime

from pydantic import Field

from seaward.providers.inaturalist_taxa import SpeciesGroup
from seaward.schemas import ApiModel


class MarineSighting(ApiModel):
    """`photoUrl`, `attribution` and `licence` are all null unless the photo has an open licence."""

    taxon_id: int
    common_name: str | None
    scientific_name: str
    group: SpeciesGroup
    count: int
    photo_url: str | None
    attribution: str | None
    licence: str | None = Field(examples=["CC BY"])
    source_url: str


class MarineLife(ApiModel):
    year: int
    month: int
    """The month at the beach, from 1 to 12, that both lists cover."""
    radius_mi: int
    this_month: list[MarineSighting]
    past_years: list[MarineSighting] | None
    """Other species from earlier years: empty if `thisMonth` is long, null if the fetch failed."""
    source: str
    fetched_at: datetime
