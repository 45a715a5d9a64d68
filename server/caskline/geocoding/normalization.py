"""One spelling for the names of streets and places."""

import re

from caskline.spreadsheets.text import fold_text

_STREET_TYPE_SPELLINGS = {
    "st": "street str saint",
    "ave": "avenue av avenida avda",
    "blvd": "boulevard",
    "cir": "circle",
    "cres": "crescent",
    "ct": "court",
    "dr": "drive",
    "expy": "expressway",
    "hwy": "highway",
    "ln": "lane",
    "pk": "park",
    "pkwy": "parkway pky",
    "pl": "place",
    "plz": "plaza",
    "rd": "road",
    "sq": "square",
    "ter": "terrace terr",
    "tpke": "turnpike",
    "trl": "trail",
    "way": "wy",
}
_OTHER_SPELLINGS = {
    "n": "north",
    "s": "south",
    "e": "east",
    "w": "west",
    "ne": "northeast",
    "nw": "northwest",
    "se": "southeast",
    "sw": "southwest",
    "mt": "mount",
    "ft": "fort",
}
_ORDINALS = ("first", "second", "third", "fourth", "fifth", "sixth", "seventh", "eighth", "ninth")
_CANONICAL_WORDS = {
    spelling: canonical
    for canonical, spellings in (_STREET_TYPE_SPELLINGS | _OTHER_SPELLINGS).items()
    for spelling in spellings.split()
} | {word: str(number) for number, word in enumerate((*_ORDINALS, "tenth"), 1)}

STREET_TYPES = frozenset(_STREET_TYPE_SPELLINGS)
DIRECTIONS = frozenset({"n", "s", "e", "w", "ne", "nw", "se", "sw"})


def normalize_name(name: str) -> str:
    """`West 26th Street` and `W. 26 St` both become `w 26 st`."""
    text = re.sub(r"\b(\d+)(st|nd|rd|th)\b", r"\1", fold_text(name)).replace("strasse", "str")
    return " ".join(_CANONICAL_WORDS.get(word, word) for word in text.split())


def normalize_house_number(house_number: str) -> str:
    """`13-A` becomes `13a`. A range or a compound number keeps its hyphen."""
    compact = re.sub(r"\s+", "", house_number.lower())
    return re.sub(r"-(?=[a-z])", "", compact).lstrip("0")


def normalize_postal_code(postal_code: str) -> str:
    """Remove spaces, a ZIP+4 extension and leading zeros, which spreadsheets often drop."""
    return re.sub(r"\s+|(?<=\d{4})-\d{4}$", "", postal_code.lower()).lstrip("0")
