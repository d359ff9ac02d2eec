"""Expands `data/vocabulary.toml` into lookup tables of folded phrases."""

import itertools
import re
import tomllib
from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from enum import StrEnum, auto
from typing import Any, TypeVar

from tuvalle.places.enums import Attribute, Category
from tuvalle.routes.enums import RouteType
from tuvalle.search.enums import SearchLanguage
from tuvalle.search.inflection import generate_noun_forms
from tuvalle.search.municipalities import DATA_DIRECTORY
from tuvalle.search.text import fold_text

ValueT = TypeVar("ValueT")

SWEDISH_ENDINGS = ("en", "et", "n", "t", "ar", "er", "r", "arna", "erna", "rna", "na")


class Role(StrEnum):
    FILTER = auto()
    # "trail": a hiking route, unless a neighbouring word names another route type.
    GENERIC_ROUTE = auto()
    # "beach", "water": a shore after "by" or "near", otherwise its own category, if any.
    WATER_IF_NEAR = auto()
    # "near": introduces a location, and means the user's location on its own.
    NEAR = auto()
    # "around": introduces a location, and means nothing on its own.
    AROUND = auto()
    # "in": may introduce a location or anything else.
    PREPOSITION = auto()
    USER_LOCATION = auto()
    RADIUS = auto()
    NOT = auto()
    WITHOUT = auto()
    PROHIBITED = auto()
    AND = auto()
    CLAUSE_START = auto()
    FILLER = auto()
    # Reported as not understood, and never taken for a filter or a typo.
    UNSUPPORTED = auto()
    # The parser assigns the remaining roles.
    LOCATION = auto()
    DISTANCE = auto()
    KEYWORDS = auto()
    UNKNOWN = auto()


@dataclass(frozen=True)
class Term:
    role: Role
    categories: tuple[Category, ...] = ()
    route_types: tuple[RouteType, ...] = ()
    attributes: tuple[Attribute, ...] = ()


def expand_choices(pattern: str) -> Iterator[str]:
    """Yield "ab" and "ac" for "a(b|c)"."""
    parts = [part.split("|") for part in re.split(r"[()]", pattern)]
    return ("".join(choice) for choice in itertools.product(*parts))


def inflect_phrase(phrase: str, language: SearchLanguage) -> set[str]:
    if language is SearchLanguage.FINNISH:
        return generate_noun_forms(phrase)
    if language is SearchLanguage.ENGLISH:
        return {phrase + ("es" if phrase.endswith("ch") else "s")}
    if phrase.endswith("a"):
        return {phrase + "n", phrase[:-1] + "or", phrase[:-1] + "orna"}
    return {phrase + ending for ending in SWEDISH_ENDINGS}


def build_phrase_table(entries: list[tuple[ValueT, Mapping[str, Any]]]) -> dict[str, ValueT]:
    """Map each phrase of each entry to the entry's value."""
    written: dict[str, ValueT] = {}
    generated: dict[str, ValueT] = {}
    for value, entry in entries:
        for language in SearchLanguage:
            for pattern in entry.get(language, "").split(","):
                for phrase in filter(None, map(fold_text, expand_choices(pattern))):
                    written.setdefault(phrase, value)
                    if pattern.endswith("+"):
                        for form in inflect_phrase(phrase, language):
                            generated.setdefault(form, value)
    return generated | written


def build_term(entry: Mapping[str, Any]) -> Term:
    return Term(
        Role(entry.get("role", Role.FILTER)),
        tuple(map(Category, entry.get("categories", ()))),
        tuple(map(RouteType, entry.get("route_types", ()))),
        tuple(map(Attribute, entry.get("attributes", ()))),
    )


SOURCE = tomllib.loads((DATA_DIRECTORY / "vocabulary.toml").read_text(encoding="utf-8"))
TERMS = build_phrase_table([(build_term(entry), entry) for entry in SOURCE["terms"]])
UNITS_KM = build_phrase_table([(float(key), entry) for key, entry in SOURCE["units_km"].items()])
NUMBERS = build_phrase_table([(float(key), entry) for key, entry in SOURCE["numbers"].items()])
NAME_HOMOGRAPHS = frozenset(SOURCE["name_homographs"])
MAX_PHRASE_WORDS = max(len(phrase.split()) for phrase in TERMS)
