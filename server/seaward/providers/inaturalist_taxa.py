"""The iNaturalist taxa that count as sea life or lake life. A taxon includes its descendants."""

from enum import StrEnum


class SpeciesGroup(StrEnum):
    WHALE = "whale"
    SEAL = "seal"
    TURTLE = "turtle"
    FISH = "fish"
    SHELLFISH = "shellfish"
    CRUSTACEAN = "crustacean"
    ECHINODERM = "echinoderm"
    JELLY = "jelly"
    SEAWEED = "seaweed"
    OTHER = "other"


OCEAN_TAXA: dict[SpeciesGroup, dict[str, int]] = {
    SpeciesGroup.WHALE: {"Cetacea": 152871, "Sirenia": 46306},
    SpeciesGroup.SEAL: {"Phocoidea": 372843, "Enhydra lutris": 41860},
    SpeciesGroup.TURTLE: {"Chelonioidea": 372234},
    SpeciesGroup.FISH: {"Elasmobranchii": 47273, "Actinopterygii": 47178},
    SpeciesGroup.SHELLFISH: {
        "Polyplacophora": 47429,
        "Neogastropoda": 48289,
        "Patellogastropoda": 47679,
        "Vetigastropoda": 85549,
        "Littorinidae": 48918,
        "Naticidae": 48923,
        "Calyptraeidae": 81643,
        "Strombidae": 62602,
        "Bivalvia": 47584,
    },
    SpeciesGroup.CRUSTACEAN: {"Decapoda": 47186, "Cirripedia": 210289, "Limulidae": 326110},
    SpeciesGroup.ECHINODERM: {"Echinodermata": 47549},
    SpeciesGroup.JELLY: {"Cnidaria": 47534, "Ctenophora": 51508},
    SpeciesGroup.SEAWEED: {"Phaeophyceae": 48220, "Rhodophyta": 57774, "Zosteraceae": 52615},
    SpeciesGroup.OTHER: {
        "Cephalopoda": 47459,
        "Nudibranchia": 47113,
        "Aplysiida": 775804,
        "Porifera": 48824,
        "Tunicata": 130868,
    },
}

LAKE_TAXA: dict[SpeciesGroup, dict[str, int]] = {
    SpeciesGroup.FISH: {"Actinopterygii": 47178, "Petromyzontiformes": 49232},
    SpeciesGroup.SHELLFISH: {"Unionida": 775841, "Dreissenidae": 85746},
    SpeciesGroup.CRUSTACEAN: {"Astacoidea": 47783},
}

FRESHWATER_TAXA = {
    "Cypriniformes": 49216,
    "Centrarchidae": 49588,
    "Percidae": 48158,
    "Esocidae": 51369,
    "Ictaluridae": 58655,
    "Loricariidae": 85876,
    "Cichlidae": 54196,
    "Poeciliidae": 59116,
    "Lepisosteidae": 54545,
    "Amiidae": 58614,
    "Channidae": 85676,
    "Unionida": 775841,
    "Sphaeriida": 871448,
    "Dreissenidae": 85746,
    "Cyrenidae": 534850,
    "Astacoidea": 47783,
    "Hydridae": 203709,
    "Craspedacusta": 171285,
    "Spongillida": 517637,
}
"""Excluded at ocean beaches, where the search radius also covers ponds and rivers."""


def index_groups_by_taxon_id(taxa: dict[SpeciesGroup, dict[str, int]]) -> dict[int, SpeciesGroup]:
    return {taxon_id: group for group, ids_by_name in taxa.items() for taxon_id in ids_by_name.values()}
