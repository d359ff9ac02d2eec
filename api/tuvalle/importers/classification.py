"""Reads the kind of a shelter from its Finnish or Swedish name.

The end of a compound word says what it is: "Kotavaaran" and "kotalaavu" are not kotas.
"""

import re

from tuvalle.places.enums import AccessType, Category

HUT_PREFIX = r"(?:autio|varaus|vuokra|päivä|erä)"
FIRE_PREFIX = r"(?:tuli|tulenteko|tulistelu|nuotio|grilli|grillaus|keitto|makkaranpaisto)"

SHELTER_WORDS = {
    Category.LEAN_TO: r"laavut?|vindskydd(?:et)?|gapskjul",
    Category.KOTA: r"kota|kodat|kotus|kammi|kåtan?|goahti",
    Category.WILDERNESS_HUT: rf"{HUT_PREFIX}(?:tupa|kämppä|maja)|ödestugan?",
}
# Tried in order, when a name has no shelter word: "Aurinkotupa laavu" is a lean-to.
OTHER_WORDS = {
    Category.SAUNA: r"sauna|bastu",
    Category.CAMPFIRE: (
        rf"{FIRE_PREFIX}(?:paikka|paikat|katos|katto|kehä|tupa|riihi)|grilli|tulisija"
        r"|(?:grill|eld)plats(?:en)?"
    ),
    Category.WILDERNESS_HUT: r"tupa|kämppä",
}
SHELTER_PATTERN = re.compile(
    "|".join(rf"(?P<{category}>{words})\b" for category, words in SHELTER_WORDS.items())
)
OTHER_PATTERNS = {
    category: re.compile(rf"(?:{words})\b") for category, words in OTHER_WORDS.items()
}

BUILDING = r"(?:laavu|kota|kammi|tupa|kämppä|maja|mökki|pirtti|lato|katos|stuga|kåta)"
RESERVATION_PREFIX = r"(?:varaus|vuokra|tilaus|varattava |vuokrattava |hyres|reserverings)"
RESERVATION_NAME = re.compile(
    rf"{RESERVATION_PREFIX}(?:- ja )?\w*{BUILDING}\b|[(,] ?(?:varattav|vuokrattav|lukittu)"
)
RESERVATION_SAUNA_NAME = re.compile(rf"{RESERVATION_PREFIX}\w*(?:sauna|bastu)\b")
DAY_USE_NAME = re.compile(rf"\b(?:päivä(?:tauko)?|dag){BUILDING}\b|(?:tauko|kahvi|grilli)tupa\b")
OPEN_NAME = re.compile(rf"autio(?:-(?: ja |/|, ))?\w*{BUILDING}\b|ödestuga")
SHELTER_CATEGORIES = {Category.LEAN_TO, Category.KOTA, Category.WILDERNESS_HUT, Category.CAMPFIRE}


def find_shelter_category(text: str) -> Category | None:
    """Return the category of the first lean-to, kota or hut that `text` mentions."""
    match = SHELTER_PATTERN.search(text.casefold())
    return Category(str(match.lastgroup)) if match else None


def classify_name(name: str) -> Category | None:
    if category := find_shelter_category(name):
        return category
    for category, pattern in OTHER_PATTERNS.items():
        if pattern.search(name.casefold()):
            return category
    return None


def read_access_type_from_name(name: str, category: Category) -> AccessType | None:
    name = name.casefold()
    if category == Category.SAUNA:
        return AccessType.RESERVATION if RESERVATION_SAUNA_NAME.search(name) else None
    if category not in SHELTER_CATEGORIES:
        return None
    is_open = OPEN_NAME.search(name)
    if RESERVATION_NAME.search(name):
        # "Autio- ja varaustupa" has an open half and a locked half, so neither type is true of it.
        return None if is_open else AccessType.RESERVATION
    if DAY_USE_NAME.search(name):
        return AccessType.DAY_USE
    return AccessType.OPEN if is_open else None
