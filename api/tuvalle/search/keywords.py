"""Keyword search on the names of places and routes.

Names are compared in their folded form, the generated column `folded_name`. A trigram index finds
substrings. A typo is found by looking up every one-edit variant of the word in an index of words.
"""

from collections.abc import Sequence
from enum import Enum, auto
from string import ascii_lowercase
from typing import Any, NamedTuple

from sqlalchemy import (
    ColumnElement,
    Text,
    and_,
    case,
    false,
    func,
    literal,
    literal_column,
    or_,
    select,
)
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import Session

from tuvalle.places.models import MapRecord, Place
from tuvalle.routes.models import Route

MAX_KEYWORDS = 10
# Shorter words are one edit from too many others, and longer ones are not words.
TYPO_WORD_LENGTHS = range(4, 31)
NAME_TYPO_WORD_LENGTHS = range(8, 31)
MAX_WORDS_WITH_TYPO = 4
MAX_CORRECTION_ROWS = 1000


class KeywordMatch(NamedTuple):
    condition: ColumnElement[bool]
    # Ascending: the best match has the lowest rank.
    rank: ColumnElement[Any]


class NameMatching(Enum):
    WHOLE_NAME = auto()
    WORDS = auto()
    WORDS_WITH_TYPO = auto()


def get_folded_name(model: type[MapRecord]) -> ColumnElement[str]:
    return literal_column(f"{model.__tablename__}.folded_name", Text)


def split_keywords(session: Session, keywords: str) -> list[str]:
    """Fold `keywords` as the names are. Only letters and digits remain, so no LIKE wildcard."""
    folded: str = session.scalars(select(func.fold_name(keywords))).one()
    return folded.split()[:MAX_KEYWORDS]


def generate_typo_variants(word: str) -> set[str]:
    """Return `word` and the words one deletion, swap, replacement or insertion away."""
    variants = {word}
    for index in range(len(word) + 1):
        head, tail = word[:index], word[index:]
        variants |= {head + tail[1:], head + tail[1:2] + tail[:1] + tail[2:]}
        for letter in ascii_lowercase:
            variants |= {head + letter + tail[1:], head + letter + tail}
    return variants


def build_text_literal(value: str) -> ColumnElement[str]:
    # An inline value keeps a prepared statement from switching to a generic plan, which cannot
    # tell a rare word from a frequent one.
    return literal(value, Text, literal_execute=True)


def get_name_words(model: type[MapRecord]) -> ColumnElement[Any]:
    return func.string_to_array(get_folded_name(model), literal_column("' '"))


def build_word_condition(model: type[MapRecord], words: set[str]) -> ColumnElement[bool]:
    """Match the names that hold one of `words` as a whole word."""
    return get_name_words(model).bool_op("&&")(array(map(build_text_literal, sorted(words))))


def build_variant_condition(model: type[MapRecord], variants: set[str]) -> ColumnElement[bool]:
    # The subquery hides the hundreds of variants from the planner. It would estimate some rows for
    # each, although hardly any is a word, and scan the table.
    words = select(func.string_to_array(" ".join(variants), " ")).scalar_subquery()
    return get_name_words(model).bool_op("&&")(words)


def build_substring_condition(model: type[MapRecord], word: str) -> ColumnElement[bool]:
    return get_folded_name(model).like(build_text_literal(f"%{word}%"))


def find_names(
    session: Session, model: type[MapRecord], condition: ColumnElement[bool], limit: int = 1
) -> Sequence[str]:
    """Return the folded names of up to `limit` visible records that meet `condition`."""
    # Under a plain LIMIT the planner expects an early hit and scans the table, which is slow when
    # there is none. It plans a materialized CTE for all rows, and still stops at the limit.
    names = select(get_folded_name(model).label("name")).where(model.is_visible, condition)
    return session.scalars(select(names.cte().prefix_with("MATERIALIZED")).limit(limit)).all()


def build_tolerant_condition(
    session: Session, model: type[MapRecord], words: list[str]
) -> ColumnElement[bool]:
    """Allow a typo in one word after another, longest first, until a name matches."""
    conditions = {word: build_substring_condition(model, word) for word in words}
    correctable = [word for word in conditions if len(word) in TYPO_WORD_LENGTHS]
    for word in sorted(correctable, key=len, reverse=True)[:MAX_WORDS_WITH_TYPO]:
        variants = generate_typo_variants(word) - {word}
        condition = build_variant_condition(model, variants)
        names = find_names(session, model, condition, MAX_CORRECTION_ROWS)
        if corrections := variants.intersection(" ".join(names).split()):
            conditions[word] = or_(conditions[word], build_word_condition(model, corrections))
            if find_names(session, model, and_(*conditions.values())):
                break
    return and_(*conditions.values())


def build_keyword_match(session: Session, model: type[MapRecord], keywords: str) -> KeywordMatch:
    """Match the names that hold every word of `keywords`. Typos count when nothing matches."""
    words = split_keywords(session, keywords)
    folded_name = get_folded_name(model)
    phrase = " ".join(words)
    rank = case((folded_name == phrase, 0), (folded_name.startswith(phrase), 1), else_=2)
    if not words:
        return KeywordMatch(false(), rank)
    condition = and_(*(build_substring_condition(model, word) for word in words))
    if not find_names(session, model, condition):
        condition = build_tolerant_condition(session, model, words)
    return KeywordMatch(condition, rank)


def build_name_condition(
    model: type[MapRecord], words: list[str], matching: NameMatching
) -> ColumnElement[bool]:
    conditions = [build_word_condition(model, {word}) for word in words]
    if matching is NameMatching.WHOLE_NAME:
        conditions.append(get_folded_name(model) == " ".join(words))
    # A short first word with a typo could be an adjective of the category word after it.
    if matching is NameMatching.WORDS_WITH_TYPO and len(words[0]) in NAME_TYPO_WORD_LENGTHS:
        conditions[0] = build_variant_condition(model, generate_typo_variants(words[0]))
    return and_(*conditions)


def has_named_record(session: Session, name: str, matching: NameMatching) -> bool:
    """Tell whether `name` names a place or a route. Parts of words do not count."""
    words = split_keywords(session, name)
    return bool(words) and any(
        find_names(session, model, build_name_condition(model, words, matching))
        for model in (Place, Route)
    )
