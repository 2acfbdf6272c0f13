"""Stand-in for iNaturalist's species counts. Names are real; ids, counts and photos are sample data."""

from typing import Any

import httpx

from dev.providers.inaturalist_photos import PHOTO_ORIGIN
from dev.providers.notices_zones import find_nearest_beach, hash_text
from seaward.catalog import Beach
from seaward.providers.inaturalist_taxa import OCEAN_TAXA, SpeciesGroup
from seaward.schemas import ApiModel

LICENCE_CODES = ["cc-by", "cc-by-nc", "cc-by-sa", None, "cc-by-nc"]

SPECIES_BY_REGION = {
    "atlantic": [
        ("Atlantic Horseshoe Crab", "Limulus polyphemus", "crustacean"),
        ("Atlantic Surf Clam", "Spisula solidissima", "shellfish"),
        ("Harbor Seal", "Phoca vitulina", "seal"),
        ("Forbes' Sea Star", "Asterias forbesi", "echinoderm"),
        ("Striped Bass", "Morone saxatilis", "fish"),
        ("Humpback Whale", "Megaptera novaeangliae", "whale"),
        ("Lion's Mane Jelly", "Cyanea capillata", "jelly"),
        ("Bladder Wrack", "Fucus vesiculosus", "seaweed"),
        ("Blue Mussel", "Mytilus edulis", "shellfish"),
        ("Longfin Inshore Squid", "Doryteuthis pealeii", "other"),
    ],
    "southeast": [
        ("Atlantic Ghost Crab", "Ocypode quadrata", "crustacean"),
        ("Common Bottlenose Dolphin", "Tursiops truncatus", "whale"),
        ("Loggerhead Sea Turtle", "Caretta caretta", "turtle"),
        ("Portuguese Man o' War", "Physalia physalis", "jelly"),
        ("Sheepshead", "Archosargus probatocephalus", "fish"),
        ("Lettered Olive", "Americoliva sayana", "shellfish"),
        ("Gray Sea Star", "Luidia clathrata", "echinoderm"),
        ("Common Sargassum", "Sargassum natans", "seaweed"),
    ],
    "pacific": [
        ("Ochre Sea Star", "Pisaster ochraceus", "echinoderm"),
        ("California Sea Lion", "Zalophus californianus", "seal"),
        ("California Mussel", "Mytilus californianus", "shellfish"),
        ("Bull Kelp", "Nereocystis luetkeana", "seaweed"),
        ("Dungeness Crab", "Metacarcinus magister", "crustacean"),
        ("Gray Whale", "Eschrichtius robustus", "whale"),
        ("Pacific Sea Nettle", "Chrysaora fuscescens", "jelly"),
        ("Tidepool Sculpin", "Oligocottus maculosus", "fish"),
    ],
    "pacific_islands": [
        ("Green Sea Turtle", "Chelonia mydas", "turtle"),
        ("Reef Triggerfish", "Rhinecanthus rectangulus", "fish"),
        ("Spinner Dolphin", "Stenella longirostris", "whale"),
        ("Day Octopus", "Octopus cyanea", "other"),
        ("Rock-boring Urchin", "Echinometra mathaei", "echinoderm"),
        ("Moorish Idol", "Zanclus cornutus", "fish"),
        ("Horned Ghost Crab", "Ocypode ceratophthalmus", "crustacean"),
        ("Hebrew Cone", "Conus ebraeus", "shellfish"),
    ],
    "great_lakes": [
        ("Yellow Perch", "Perca flavescens", "fish"),
        ("Quagga Mussel", "Dreissena bugensis", "shellfish"),
        ("Rusty Crayfish", "Faxonius rusticus", "crustacean"),
        ("Round Goby", "Neogobius melanostomus", "fish"),
        ("Smallmouth Bass", "Micropterus dolomieu", "fish"),
        ("Zebra Mussel", "Dreissena polymorpha", "shellfish"),
        ("Lake Trout", "Salvelinus namaycush", "fish"),
    ],
}


class SpeciesSpec(ApiModel):
    """How many of the region's species each list holds."""

    this_month_count: int = 5
    past_years_count: int = 10


def build_species_counts_reply(params: httpx.QueryParams, specs: dict[str, SpeciesSpec]) -> dict[str, Any]:
    """`specs` is keyed by beach id."""
    beach = find_nearest_beach(float(params["lat"]), float(params["lng"]))
    spec = specs.get(beach.id, SpeciesSpec())
    species_count, scale = (spec.this_month_count, 1) if "year" in params else (spec.past_years_count, 6)
    highest_count = scale * (9 + hash_text(beach.id) % 20)
    results = [
        {"count": max(1, highest_count // (index + 1)), "taxon": _build_taxon(index, *species)}
        for index, species in enumerate(SPECIES_BY_REGION[_get_region(beach)][:species_count])
    ]
    return {"total_results": len(results), "page": 1, "per_page": len(results), "results": results}


def _get_region(beach: Beach) -> str:
    if beach.kind == "great_lake":
        return "great_lakes"
    if beach.state in {"HI", "GU", "MP", "AS"}:
        return "pacific_islands"
    if beach.state in {"CA", "OR", "WA", "AK"}:
        return "pacific"
    return "atlantic" if beach.lat > 36 else "southeast"


def _build_taxon(index: int, common_name: str, scientific_name: str, group: str) -> dict[str, Any]:
    licence_code = LICENCE_CODES[index % len(LICENCE_CODES)]
    rights = "all rights reserved"
    if licence_code:
        rights = f"some rights reserved ({licence_code.upper().replace('-', ' ', 1)})"
    return {
        "id": hash_text(scientific_name) % 1_000_000,
        "name": scientific_name,
        "preferred_common_name": common_name,
        "ancestor_ids": list(OCEAN_TAXA[SpeciesGroup(group)].values())[:1],
        "default_photo": {
            "license_code": licence_code,
            "attribution": f"(c) Sample photographer, {rights}",
            "medium_url": f"{PHOTO_ORIGIN}/{group}/{index}.svg",
        },
    }
