import pytest
from hypothesis import given
from hypothesis import strategies as st

from catalog.names import BeachName, get_name_key, parse_name
from catalog.stations import normalize_station_name


@pytest.mark.parametrize(
    ("label", "state", "expected"),
    [
        ("MCCALL'S BEACH", "NY", "McCall's Beach"),
        ("FT. ALDER STATE PARK BEACH", "FL", "Fort Alder State Park"),
        ("ST ANNE BEACH - 46TH AVE", "FL", "St. Anne Beach, 46th Avenue"),
        ("Heron Beach Co. Pk.", "HI", "Heron Beach Park"),
        ("HERON BEACH ACCESS #4", "FL", "Heron Beach"),
        ("HERON BEACH SOUTH", "FL", "Heron Beach, South"),
        ("HERON BEACH TOWN OF", "SC", "Heron Beach"),
        ("Mcallen Beach", "WI", "McAllen Beach"),
        ("Kali'I Beach", "HI", "Kali'i Beach"),
        ("Town Beach", "CT", "Town Beach"),
        ("Alderton", "MA", "Alderton Beach"),
        ("Monta&ntilde;a Beach", "CA", "Montaña Beach"),
        ("Alder Borough at 16th St South", "NJ", "Alder Beach, 16th Street"),
        ("Alder City at Heron Ave", "NJ", "Alder Beach, Heron Avenue"),
        ("Ocean City at 9th", "NJ", "Ocean City Beach, 9th Street"),
        ("Alder Twp at Heron Ln", "NJ", "Heron Lane Beach"),
    ],
)
def test_label_reads_as_on_a_road_sign(label, state, expected):
    assert parse_name(label, state).full == expected


@pytest.mark.parametrize(
    "label",
    [
        "",
        "HERON3",
        "Unknown (BIDN 123456)",
        "Alder Sound, Beach 317",
        "DRAINAGE #1",
        "Alder Marina",
        "Heron Street Road End",
        "Alder Beach Club",
        "Residents Beach",
        "County Park",
        "Heron Beach (historical)",
        "300 yds off Alder Road",
    ],
)
def test_site_that_is_not_a_beach_has_no_name(label):
    assert parse_name(label, "WA") is None


def test_parenthetical_name_becomes_an_alias():
    assert parse_name("HERON PARK (ALDER BEACH)", "NY") == BeachName("Heron Park", aliases=("Alder Beach",))


def test_beach_takes_precedence_over_the_park_that_contains_it():
    expected = BeachName("Heron Beach", aliases=("Alder State Park",))

    assert parse_name("Alder State Park - Heron Beach", "OR") == expected


def test_name_key_ignores_generic_words_and_accents():
    assert get_name_key("Hā'ena County Beach Park") == get_name_key("HAENA")


@given(st.text(st.sampled_from("aB1 -,/()|;#@.'&"), max_size=30), st.sampled_from(["", " Beach", " at 1st"]))
def test_names_never_contain_the_separators_of_the_app_rows(text, suffix):
    name = parse_name(text + suffix, "NJ")

    assert name is None or not {"|", ";"} & set(name.full + "".join(name.aliases))


@pytest.mark.parametrize(
    ("label", "expected"),
    [
        ("1234567 - Heron Island, MA", "Heron Island"),
        ("Alder Harbor Entrance - 15 NM SE of Heron Point , NY", "Alder Harbor Entrance"),
        ("ALDER BAY 26 NM Southeast of Heron, NJ", "Alder Bay"),
        ("Heron Point, HI (098)", "Heron Point"),
        ("C12 - Central Buoy", "Station 42000"),
    ],
)
def test_station_name_drops_ids_states_and_bearings(label, expected):
    assert normalize_station_name(label, "42000") == expected
