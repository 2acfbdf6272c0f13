import pytest

from catalog.build import create_sites
from catalog.curated import WellKnownBeach
from catalog.listings import create_listing, disambiguate_listings
from catalog.merge import merge_sites
from catalog.sources import Source

BAY_SHORE_LON = -74.007


def get_listings(*sites):
    return disambiguate_listings([create_listing(group, "Alder") for group in merge_sites(sites)])


def get_ids(listings):
    return [listing.site.record.id for listing in listings]


def test_two_sources_of_one_beach_give_the_epa_id(create_test_site):
    listings = get_listings(
        create_test_site("Heron Beach", id="a", lat=40.02, source=Source.GNIS),
        create_test_site("HERON STATE BEACH", id="b"),
    )

    assert get_ids(listings) == ["b"]


def test_other_name_at_the_same_spot_becomes_an_alias(create_test_site):
    [listing] = get_listings(create_test_site("Heron Beach", id="a"), create_test_site("Gull Beach", id="b"))

    assert (listing.name, listing.aliases) == ("Heron Beach", ("Gull Beach",))


def test_bay_and_ocean_sides_of_a_town_stay_apart(create_test_site):
    listings = get_listings(
        create_test_site("Alder Borough at Bay Ave", id="a", lon=BAY_SHORE_LON),
        create_test_site("Alder Borough at 1st Ave", id="b"),
    )

    assert [(listing.name, listing.site.shore.normal_deg) for listing in listings] == [
        ("Alder Beach, 1st Avenue", 90),
        ("Alder Beach, Bay Avenue", 270),
    ]


def test_ocean_side_keeps_a_name_that_both_sides_use(create_test_site):
    listings = get_listings(
        create_test_site("Alder", id="a", lon=BAY_SHORE_LON), create_test_site("Alder", id="b")
    )

    assert get_ids(listings) == ["b"]


def test_section_is_hidden_when_the_beach_has_only_one(create_test_site):
    [listing] = get_listings(create_test_site("Alder Borough at 1st Ave"))

    assert listing.name == "Alder Beach"


def test_well_known_beach_takes_its_curated_name_and_prominence(create_test_site):
    [listing] = get_listings(
        create_test_site("GULL PARK", well_known=WellKnownBeach("Heron Beach", "Alder", 8))
    )

    assert (listing.name, listing.aliases, listing.prominence) == ("Heron Beach", ("Gull Park",), 8)


def test_private_beach_is_dropped(create_test_site):
    assert create_test_site("Heron Beach", is_private=True) is None


def test_published_id_survives_a_new_record_with_higher_precedence(create_test_site):
    listings = get_listings(
        create_test_site("Heron Beach", id="new"),
        create_test_site("Heron Beach", id="old", source=Source.GNIS, published_name="Heron Beach"),
    )

    assert "old" in get_ids(listings)


def test_published_id_survives_the_removal_of_its_record(create_record, shoreline):
    published = create_record("Heron Beach", id="old", source=Source.PREVIOUS_CATALOG)

    assert get_ids(get_listings(*create_sites([], [published], {}, shoreline))) == ["old"]


def test_published_id_survives_its_record_turning_private(create_record, shoreline):
    published = create_record("Heron Beach", id="old", source=Source.PREVIOUS_CATALOG)
    current = create_record("Heron Beach Club", id="old", is_private=True)

    [listing] = get_listings(*create_sites([current], [published], {}, shoreline))

    assert listing.name == "Heron Beach"


def test_well_known_id_without_a_record_stops_the_build(shoreline):
    with pytest.raises(ValueError, match="missing"):
        create_sites([], [], {"missing": WellKnownBeach("Heron Beach", "Alder", 8)}, shoreline)
