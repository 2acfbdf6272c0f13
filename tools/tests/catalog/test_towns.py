from catalog.build import find_parent_beach, list_well_known_towns
from catalog.curated import WellKnownBeach
from catalog.geo import Position
from catalog.towns import Town, choose_town, combine_towns

BEACH = Position(-74.001, 40.4)


def create_town(name, lat, population, lon=-74.02):
    return Town(name, "NJ", Position(lon, lat), population)


def test_city_wins_over_a_slightly_nearer_hamlet(shoreline):
    candidates = [create_town("Hamlet", 40.41, 200), create_town("Metropolis", 40.44, 500_000)]

    assert choose_town(candidates, "Heron Beach", BEACH, "", shoreline).name == "Metropolis"


def test_village_wins_over_an_inland_city(shoreline):
    candidates = [create_town("Village", 40.45, 800), create_town("Metropolis", 40.4, 100_000, lon=-74.3)]

    assert choose_town(candidates, "Heron Beach", BEACH, "", shoreline).name == "Village"


def test_town_named_in_the_label_wins(shoreline):
    candidates = [create_town("Alder", 40.41, 5_000), create_town("Birch", 40.43, 5_000)]

    assert choose_town(candidates, "BIRCH TOWN BEACH", BEACH, "", shoreline).name == "Birch"


def test_neighborhood_without_an_official_name_is_not_a_town():
    city, neighborhood = create_town("Metropolis", 40.4, 500_000), create_town("North Side", 40.41, 90_000)

    assert combine_towns([city, neighborhood], [create_town("Metropolis", 40.42, 150)], []) == [city]


def test_beach_takes_the_town_of_a_well_known_neighbor(shoreline, create_test_site):
    neighbor = create_test_site("Gull Beach", lat=40.41, well_known=WellKnownBeach("Gull Beach", "Alder", 6))
    candidates = [create_town("Metropolis", 40.4, 100_000, lon=-74.15), *list_well_known_towns([neighbor])]

    assert choose_town(candidates, "Heron Beach", BEACH, "", shoreline).name == "Alder"


def test_section_belongs_to_the_well_known_beach_that_starts_its_name(create_test_site):
    well_known = WellKnownBeach("Gull Beach", "Alder", 6)
    parent = create_test_site("Gull Beach", lat=40.03, well_known=well_known)

    assert find_parent_beach(create_test_site("Gull Beach State Park - Field 6"), [parent]) == well_known
