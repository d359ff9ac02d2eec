"""Parses cell text as people type it. Each parser raises ValueError with the reason."""

import re
import unicodedata
from collections.abc import Callable
from enum import StrEnum
from functools import lru_cache
from typing import TypeVar

EnumT = TypeVar("EnumT", bound=StrEnum)

MAX_NAME_LENGTH = 200
MAX_TEXT_LENGTH = 10_000
MAX_QUOTED_LENGTH = 60

# Some spreadsheet and data frame exports write every number with a decimal.
YES_WORDS = {"kyllä", "k", "on", "tosi", "x", "ja", "sant", "yes", "y", "true", "1", "1.0"}
NO_WORDS = {"ei", "e", "epätosi", "nej", "falskt", "no", "n", "false", "0", "0.0"}
UNKNOWN_WORDS = {"?", "-", "–", "n/a", "null", "ei tietoa", "ei tiedossa", "okänd", "unknown"}

# A decimal comma or point, with no thousands separator but the space.
NUMBER_PATTERN = re.compile(r"[+-]?\d+(?:[.,]\d+)?(?:[eE][+-]?\d{1,2})?")
# A control or replacement character, or Nordic letters in UTF-8 that were read as Latin-1.
GARBLED_TEXT_PATTERN = re.compile("[\x00-\x08\x0e-\x1f\ufffd]|Ã[¤¶¥„–…\x84\x85\x96]")
# Web editors, such as those that save KML, write a line break as HTML.
LINE_BREAK = re.compile(r"<br ?/?>|\r\n?", re.IGNORECASE)


@lru_cache(maxsize=4096)
def normalize_key(text: str) -> str:
    """Make "Dogs allowed", "dogsAllowed" and "DOGS_ALLOWED" equal."""
    return re.sub(r"[\W_]", "", unicodedata.normalize("NFKC", text).casefold())


def quote_value(text: str) -> str:
    return repr(text if len(text) <= MAX_QUOTED_LENGTH else f"{text[:MAX_QUOTED_LENGTH]}…")


def parse_text(text: str, max_length: int = MAX_TEXT_LENGTH) -> str:
    if len(text) > max_length:
        raise ValueError(f"is longer than {max_length:,} characters")
    if GARBLED_TEXT_PATTERN.search(text):
        raise ValueError(f"{quote_value(text)} is garbled; check the file's encoding (--encoding)")
    return LINE_BREAK.sub("\n", unicodedata.normalize("NFC", text))


def parse_name(text: str) -> str:
    return " ".join(parse_text(text, MAX_NAME_LENGTH).split())


def parse_boolean(text: str) -> bool | None:
    word = " ".join(unicodedata.normalize("NFKC", text).casefold().split()).removesuffix(".")
    if word in UNKNOWN_WORDS:
        return None
    if word not in YES_WORDS and word not in NO_WORDS:
        raise ValueError(f"{quote_value(text)} is not kyllä/yes, ei/no or empty")
    return word in YES_WORDS


def parse_number(text: str) -> float:
    digits = "".join(text.split())
    if not NUMBER_PATTERN.fullmatch(digits):
        raise ValueError(f"{quote_value(text)} is not a number such as 62.9 or 62,9")
    return float(digits.replace(",", "."))


def build_enum_parser(enum_class: type[EnumT]) -> Callable[[str], EnumT]:
    members = {normalize_key(member): member for member in enum_class}

    def parse_member(text: str) -> EnumT:
        member = members.get(normalize_key(text))
        if member is None:
            raise ValueError(
                f"unknown value {quote_value(text)}; use one of {', '.join(enum_class)}, "
                "or translate it with --mapping"
            )
        return member

    return parse_member
