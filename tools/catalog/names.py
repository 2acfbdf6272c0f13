"""Turns a source's site label into the name that a road sign would carry."""

import re
from dataclasses import dataclass

from catalog.spelling import fold_text, normalize_spelling


def compile_words(alternatives: str) -> re.Pattern[str]:
    """Match any of the whitespace-separated `alternatives` as whole words. "_" stands for a space."""
    return re.compile(rf"\b({'|'.join(alternatives.split())})\b".replace("_", " "), re.IGNORECASE)


BEACH_WORDS = compile_words("beach(es)? playa playita balneario unai sands strand seashore lakeshore")
PARK_WORDS = compile_words("park pk sp sb dunes recreation wayside")
FEATURE_WORDS = compile_words(r"""
    park bay bayfront cove point island isle key cay spit harbou?r lagoon pier inlet shores? dunes?
    reserve preserve refuge area wayside site landing pass sound lake pond neck head cape campground
    forest rocks? lighthouse jetty reef bluffs? pools? ponds hole bar flats? bight corridor viewpoint
    monument sanctuary
""")
# A site with one of these words is never a public beach, or has a description in place of a name.
EXCLUDED_WORDS = compile_words(r"""
    unnamed bidn dnr drain(age)? outfall outflow sewer sewage yds yards right.of.way row condos?
    condominiums? apartments? homeowners? associat\w+ assoc club yacht residents? society motel hotel inn
    resort county_line county_border terminal businesses video parcel placement viewing marker adjacent
    stretch public_shoreline entrance (road|street|avenue)_end end_of (north|south|east|west|[nsew]\.?)_of
    to stairs? stairways? accessway trail ramp launch county_road highway mdot military beach_\d{3}[a-z]?
""")
# A site with one of these words is a beach only if its name says so.
FACILITY_WORDS = compile_words(r"""
    marina boat docks? bridge causeway ferry moorage basin port_of wharf tidelands? trails trailhead
    paths? walkway boardwalk overlook vista center station church school college camp hall museum hostel
    lot river creek stream estuary slough canal channel mouth icw county$ wildlife waterway bayou gardens
    falls unit access sd\.?
""")
SHELTERED_WORDS = compile_words(r"""
    bay_?front bayside sound_?side back_?side harbor inner cove lagoon creek river marsh pond causeway
    marina intracoastal bayou bay$ bay_beach mission_bay
""")
GENERIC_WORDS = compile_words(r"""
    beach(es)? park state county city town township village public municipal regional recreation area site
    roadside wayside access the of at de del el la playa balneario bathing swimming
""")
POSITION_WORDS = compile_words(r"north south east west central center middle main end ocean bay side \d+ i+")

# Agency prefixes and suffixes, site numbers and access-point wording.
NOISE_PATTERNS = (
    r"^Public Shoreline( Beach)?( #\d+)? ?- ?",
    r"^(Horry|Georgetown) County Beach(es)? ",
    r"^(City|Town|Village) of | (City|Town) of$",
    r"^(Public )?Beach Access #\d+ - ",
    r"^Beach at ",
    r"(?<=\w)( Public)? Access( Point| Site| Area)?( ?#? ?\d+\w?)?$",
    r"( -)? ?(Site |Location |Stop |Lot )?#\s?\d+\w?",
    # A trailing number is a sampling point, except after these words.
    r"(?<!, Beach)(?<! US)(?<! Stop)(?<! Field)(?<!Pier)( -)? (Site |Location |Lot )?([A-Z]?\d{1,2}|I{1,3})$",
    r" S\.D\.$",
    r"( and| &)? Tidelands$",
    r"(?<=State Park)( Shoreline)? Beach$|(?<=Park) (&|and) Beach$",
    r" - Ocean$|^Ocean @ ",
    r"(?<=Park Beach) (?!North|South|East|West)\w+$|(?<=Park) in .+",
)
# Washington numbers its tideland parcels ("Lopez Sound, Beach 317"); a park's numbered beaches are real.
EXCLUDED_LABEL = re.compile(r"private|historical|unknown|proposed|(?<!Park), Beach \d+[a-z]?$", re.IGNORECASE)
SITE_CODE = re.compile(r"[^\w\s'&.,-]|\d{4}|[A-Za-z]\d|^\d+ (\d|East|West)|^\W*$")
NEW_JERSEY_SITE = re.compile(r"(?P<town>.+?)(?P<type> Borough| Boro| Township)? at (?P<street>.+)")
# The word "City" belongs to these names. Elsewhere in New Jersey it is the legal form of the municipality.
NEW_JERSEY_CITIES = frozenset({"Atlantic City", "Ocean City", "Sea Isle City", "Surf City"})
PART_SEPARATOR = re.compile(
    r" ?- | -|, | @ |(?:(?<=Beach)|(?<=Park)) at "
    r"|(?:(?<=Beach)|(?<=Park)|(?<=Dunes)|(?<=Forest)|(?<=Area)|(?<=Rehoboth))-"
)
ALTERNATIVE_SEPARATOR = re.compile(r",? A\.?k\.?a\.? |/", re.IGNORECASE)
TRAILING_POSITION = re.compile(r"(.+ (?:Beach|Park)) ((?:North|South|East|West|Central|Middle)(?: End)?)")


@dataclass(frozen=True)
class BeachName:
    base: str
    # The part of a long beach, such as "North" or "26th Street".
    section: str = ""
    aliases: tuple[str, ...] = ()

    @property
    def full(self) -> str:
        return f"{self.base}, {self.section}" if self.section else self.base


def get_name_key(name: str) -> str:
    """Return the words that identify a beach: "Zuma County Beach" and "ZUMA" have the same key."""
    folded_name = fold_text(name)
    return "".join(GENERIC_WORDS.sub("", folded_name).split()) or folded_name


def is_distinctive(name: str) -> bool:
    return len(POSITION_WORDS.sub("", GENERIC_WORDS.sub("", fold_text(name))).strip()) > 2


def names_beach_or_park(name: str) -> bool:
    return bool(BEACH_WORDS.search(name) or PARK_WORDS.search(name))


def is_beach_name(name: str) -> bool:
    # "Town Beach" is on signs, whereas "County Park" only describes a site.
    is_description = not GENERIC_WORDS.sub("", name).strip() and not re.search(r"\w Beach$", name)
    if EXCLUDED_WORDS.search(name) or SITE_CODE.search(name) or is_description:
        return False
    return names_beach_or_park(name) or not FACILITY_WORDS.search(name)


def names_feature(name: str) -> bool:
    return bool(BEACH_WORDS.search(name) or FEATURE_WORDS.search(name) or name.startswith("The "))


def add_beach_suffix(name: str) -> str:
    return name if names_feature(name) else f"{name} Beach"


def parse_new_jersey_site(site: re.Match[str]) -> BeachName | None:
    """New Jersey reports one site per street end: "Brigantine City at 16th St South"."""
    town = site["town"] if site["town"] in NEW_JERSEY_CITIES else site["town"].removesuffix(" City")
    street = re.sub(
        r"^(North|South) (?!Beach)|( North| South| East| West)?( I{1,3}| \d)?$", "", site["street"]
    )
    street = re.sub(r"(\d(?:st|nd|rd|th))(?= Bay| Ocean|$)", r"\1 Street", street)
    if site["type"] == " Township":
        # A township spans several communities, and its name is on none of their signs.
        return BeachName(add_beach_suffix(street)) if is_beach_name(street) else None
    base = town if BEACH_WORDS.search(town) else f"{town} Beach"
    return BeachName(base, street if is_beach_name(street) else "")


def remove_noise(text: str) -> str:
    for pattern in NOISE_PATTERNS:
        text = re.sub(pattern, "", text)
    return text


def parse_name(label: str, state: str) -> BeachName | None:
    """Return None if `label` does not name a beach."""
    text = normalize_spelling(label)
    if EXCLUDED_LABEL.search(text):
        return None
    aliases = re.findall(r"\(([^()]+)\)", text)
    text = " ".join(re.sub(r"\([^()]*\)?\)*", " ", text).split())
    if state == "NJ" and (site := NEW_JERSEY_SITE.fullmatch(text)):
        return parse_new_jersey_site(site)

    text, *alternatives = sorted(
        map(remove_noise, ALTERNATIVE_SEPARATOR.split(text)), key=lambda name: not BEACH_WORDS.search(name)
    )
    base, *parts = (part.strip(" ,-") for part in PART_SEPARATOR.split(text))
    section = parts[-1] if parts else ""
    if BEACH_WORDS.search(section) and is_distinctive(section) and not section.startswith("Beach"):
        aliases.append(base)
        base, section = section, ""
    elif not section and (position := TRAILING_POSITION.fullmatch(base)):
        base, section = position[1], position[2]
    if not is_beach_name(base) or not (names_beach_or_park(base) or is_beach_name(section or base)):
        return None

    return BeachName(
        add_beach_suffix(base[0].upper() + base[1:]),
        section if is_beach_name(section) else "",
        tuple(alias for alias in (*aliases, *alternatives) if is_beach_name(alias) and len(alias) > 4),
    )
