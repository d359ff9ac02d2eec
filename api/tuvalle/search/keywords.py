"""Keyword search on the names of places and routes.

Names are compared in their folded form, the generated column `folded_name`. A trigram index finds
substrings. A typo is found by looking up every one-edit variant of the word in an index of words.
"""

from enum import Enum, auto
from string import ascii_lowercase
from typing import Any, NamedTuple

from sqlalchemy import (
    ARRAY,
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
from sqlalchemy.orm import Session

from tuvalle.places.models import MapRecord, Place
from tuvalle.routes.models import Route

MAX_KEYWORDS = 10
# Shorter words are one edit from too many others, and longer ones are not words.
TYPO_WORD_LENGTHS = range(4, 31)
MAX_WORDS_WITH_TYPO = 4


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


def build_word_condition(model: type[MapRecord], words: set[str]) -> ColumnElement[bool]:
    """Match the names that hold one of `words` as a whole word."""
    name_words = func.string_to_array(get_folded_name(model), literal_column("' '"))
    array = build_text_literal("{" + ",".join(f'"{word}"' for word in sorted(words)) + "}")
    return name_words.bool_op("&&")(array.cast(ARRAY(Text)))


def build_substring_condition(model: type[MapRecord], word: str) -> ColumnElement[bool]:
    return get_folded_name(model).like(build_text_literal(f"%{word}%"))


def has_record(session: Session, model: type[MapRecord], condition: ColumnElement[bool]) -> bool:
    # Under a plain LIMIT the planner expects an early hit and scans the table, which is slow when
    # there is none. It plans a materialized CTE for all rows, and still stops at the first.
    matches = select(model.id).where(model.is_visible, condition).cte().prefix_with("MATERIALIZED")
    return session.scalar(select(matches).limit(1)) is not None


def build_tolerant_condition(
    session: Session, model: type[MapRecord], words: list[str]
) -> ColumnElement[bool]:
    """Allow a typo in each word that no name holds, or in any word when all of them occur."""
    conditions = {word: build_substring_condition(model, word) for word in words}
    correctable = [word for word in conditions if len(word) in TYPO_WORD_LENGTHS]
    correctable = sorted(correctable, key=len, reverse=True)[:MAX_WORDS_WITH_TYPO]
    for word in correctable:
        variant_condition = build_word_condition(model, generate_typo_variants(word))
        if not has_record(session, model, conditions[word]):
            conditions[word] = variant_condition
            if has_record(session, model, and_(*conditions.values())):
                return and_(*conditions.values())
    for word in correctable:
        variant_condition = build_word_condition(model, generate_typo_variants(word))
        conditions[word] = or_(conditions[word], variant_condition)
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
    if not has_record(session, model, condition):
        condition = build_tolerant_condition(session, model, words)
    return KeywordMatch(condition, rank)


def build_name_condition(
    model: type[MapRecord], words: list[str], matching: NameMatching
) -> ColumnElement[bool]:
    conditions = [build_word_condition(model, {word}) for word in words]
    if matching is NameMatching.WHOLE_NAME:
        conditions.append(get_folded_name(model) == " ".join(words))
    # The first word of a name is long and rare enough to survive a typo.
    if matching is NameMatching.WORDS_WITH_TYPO and len(words[0]) in TYPO_WORD_LENGTHS[4:]:
        conditions[0] = build_word_condition(model, generate_typo_variants(words[0]))
    return and_(*conditions)


def has_named_record(session: Session, name: str, matching: NameMatching) -> bool:
    """Tell whether `name` names a place or a route. Parts of words do not count."""
    words = split_keywords(session, name)
    return bool(words) and any(
        has_record(session, model, build_name_condition(model, words, matching))
        for model in (Place, Route)
    )
