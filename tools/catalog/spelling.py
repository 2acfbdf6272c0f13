"""Capitalization, abbreviations and punctuation of place names."""

import html
import re
import unicodedata
from functools import partial

LOWERCASE_WORDS = frozenset(
    {"and", "at", "by", "de", "del", "in", "near", "of", "off", "on", "the", "to", "y"}
)
UPPERCASE_WORDS = frozenset(
    {"AFB", "II", "III", "JFK", "MCBH", "NE", "NW", "SE", "SW", "US", "USCG", "USO", "YMCA"}
)
MAX_ACRONYM_LENGTH = 4

# Applied in order, ignoring case.
REPLACEMENTS = {
    r"[\u2018\u2019\u02bb`]": "'",
    r"[\u2013\u2014]": "-",
    r"[|;]": ",",
    r"(?<=\w)'S\b": "'s",
    r"(?<=\w)'I\b": "'i",
    r"\bCo\b\.?(?= (Park|Pk|Beach))": "County",
    r"\bPk\b\.?": "Park",
    r"\bPt\b\.?": "Point",
    r"\bFt\b\.?": "Fort",
    r"\bMt\b\.?": "Mount",
    r"\b(Bch|Beac)\b\.?": "Beach",
    r"\bTwp\b\.?": "Township",
    r"\bRec\b\.?": "Recreation",
    r"\bSt\. Recreation": "State Recreation",
    r"\bPass St\. Park": "Pass State Park",
    r"\bBeach County Park": "Beach Park",
    r"\bIsland County\b": "Island",
    r"\bNa?tl\b\.?": "National",
    r"\bMtn\b\.?": "Mountain",
    r"\bHbr\b\.?": "Harbor",
    r"(?<=\w )Pl\b\.?": "Place",
    r"\bCtr\b\.?": "Center",
    r"\bIsl?\.(?= |$)": "Island",
    r"\bSB$": "State Beach",
    r"\bSP$": "State Park",
    r"\bAve?\b\.?": "Avenue",
    r"\bBlvd\b\.?": "Boulevard",
    r"\bRd\b\.?": "Road",
    r"\bLn\b\.?": "Lane",
    r"\bHwy\b\.?": "Highway",
    r"(?<=\w )Dr\b\.?": "Drive",
    r"(?<=\w )St\b\.?(?=$| ?[-,()/]| (Beach|Park|End|Access|North|South|East|West|Bay|Pier|I+)\b)": "Street",
    r"(?<=\d(st|nd|rd|th) )St\b\.?": "Street",
    r"\bSt\b\.? ?(?=\w)": "St. ",
    r"^(N|No)\.? ": "North ",
    r"^(S|So)\.? ": "South ",
    r"^E\.? ": "East ",
    r"^W\.? ": "West ",
    r" ?& ?": " & ",
    r" ?, ?": ", ",
    r" ?/ ?": "/",
}


def remove_diacritics(text: str) -> str:
    return unicodedata.normalize("NFKD", text).encode("ascii", "ignore").decode().replace("'", "")


def fold_text(text: str) -> str:
    """Reduce `text` to lower-case ASCII words, for comparison."""
    return " ".join(re.findall(r"[a-z0-9]+", remove_diacritics(text).lower()))


def capitalize_word(match: re.Match[str], *, is_mixed_case: bool) -> str:
    word = match.group()
    is_acronym = word.isupper() and len(word) <= MAX_ACRONYM_LENGTH and is_mixed_case
    if is_acronym or word.upper() in UPPERCASE_WORDS:
        return word.upper()
    if word.lower() in LOWERCASE_WORDS and re.search(r"\w[ -]$", match.string[: match.start()]):
        return word.lower()
    if re.sub(r"'[si]$", "", word).isupper() or word.islower():
        word = word.capitalize()
    return re.sub(r"^(Mc|O')(\w)", lambda prefix: prefix[1] + prefix[2].upper(), word)


def normalize_spelling(text: str) -> str:
    text = " ".join(html.unescape(text).split())
    is_mixed_case = sum(map(str.islower, text)) > sum(map(str.isupper, text))
    for pattern, replacement in REPLACEMENTS.items():
        text = re.sub(pattern, replacement, text, flags=re.IGNORECASE)
    text = re.sub(r"[^\W_][\w']*", partial(capitalize_word, is_mixed_case=is_mixed_case), text)
    return text.strip(" ,-")
