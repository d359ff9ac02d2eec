"""Splits a sentence into segments: known phrases, location names, distances and unknown words."""

import re
from collections.abc import Collection, Iterator, Mapping, Sequence
from dataclasses import dataclass

from tuvalle.places.enums import Attribute
from tuvalle.search.gazetteer import NameMatch
from tuvalle.search.text import Token
from tuvalle.search.vocabulary import (
    MAX_PHRASE_WORDS,
    NAME_HOMOGRAPHS,
    NUMBERS,
    TERMS,
    UNITS_KM,
    Role,
    Term,
)

NEAR_WATER = Term(Role.FILTER, attributes=(Attribute.NEAR_WATER,))
UNKNOWN = Term(Role.UNKNOWN)
LOCATION_CUES = (Role.NEAR, Role.AROUND)


@dataclass(eq=False)
class Segment:
    tokens: Sequence[Token]
    term: Term
    name: NameMatch | None = None
    distance_km: float = 0

    @property
    def role(self) -> Role:
        return self.term.role

    @property
    def is_filter(self) -> bool:
        return bool(self.term.categories or self.term.attributes)


def join_folded(tokens: Sequence[Token]) -> str:
    return " ".join(token.folded for token in tokens)


def generate_phrases(tokens: Sequence[Token], start: int) -> Iterator[Sequence[Token]]:
    """Yield the phrases that begin at index `start` and stay in its clause, longest first."""
    end = start + 1
    while end < min(len(tokens), start + MAX_PHRASE_WORDS) and not tokens[end].starts_clause:
        end += 1
    return (tokens[start:stop] for stop in range(end, start, -1))


def collect_phrases(tokens: Sequence[Token]) -> set[str]:
    return {
        join_folded(phrase)
        for start in range(len(tokens))
        for phrase in generate_phrases(tokens, start)
    }


def match_distance(tokens: Sequence[Token]) -> Segment | None:
    if len(tokens) < 2 or tokens[1].folded not in UNITS_KM:
        return None
    word = tokens[0].folded
    is_numeral = re.fullmatch(r"[0-9]+([.,][0-9]+)?", word)
    number = float(word.replace(",", ".")) if is_numeral else NUMBERS.get(word)
    if number is None:
        return None
    return Segment(tokens[:2], Term(Role.DISTANCE), distance_km=number * UNITS_KM[tokens[1].folded])


def is_name_before_term(phrase: Sequence[Token], is_first: bool) -> bool:
    """Decide between a term and a bundled name that is spelt like the term's first word."""
    if len(phrase) == 1:
        return phrase[0].text.lower() not in NAME_HOMOGRAPHS
    # "lahden rannalla" is a bay's shore, and "Lahden rannalla" is in the city. Keyboards
    # capitalize the first word, so its case says nothing.
    return TERMS[join_folded(phrase)] == NEAR_WATER and not is_first and phrase[0].text.istitle()


def match_segment(tokens: Sequence[Token], start: int, names: Mapping[str, NameMatch]) -> Segment:
    """Return the longest match at index `start`."""
    if distance := match_distance(tokens[start : start + 2]):
        return distance
    first_name = names.get(tokens[start].folded)
    starts_with_name = first_name is not None and first_name.is_bundled
    for phrase in generate_phrases(tokens, start):
        key = join_folded(phrase)
        if key in TERMS and not (starts_with_name and is_name_before_term(phrase, start == 0)):
            return Segment(phrase, TERMS[key])
        name = names.get(key)
        # A full gazetteer has names such as "Iso Sauna", which must not hide a known word.
        if name and (name.is_bundled or not any(token.folded in TERMS for token in phrase)):
            return Segment(phrase, Term(Role.LOCATION), name=name)
    return Segment([tokens[start]], UNKNOWN)


def split_segments(tokens: Sequence[Token], names: Mapping[str, NameMatch]) -> list[Segment]:
    segments = []
    start = 0
    while start < len(tokens):
        segments.append(match_segment(tokens, start, names))
        start += len(segments[-1].tokens)
    return segments


def iterate_neighbors(segments: Sequence[Segment], index: int, step: int) -> Iterator[Segment]:
    """Yield the segments before (`step` -1) or after (1) `index`, up to the clause's end."""
    while 0 <= index + step < len(segments):
        if segments[max(index, index + step)].tokens[0].starts_clause:
            return
        index += step
        yield segments[index]


def find_neighbor(
    segments: Sequence[Segment],
    index: int,
    step: int,
    skipped_roles: Collection[Role] = (Role.FILLER,),
) -> Segment:
    """Return the nearest segment of another role, or an empty filler at the clause's end."""
    neighbors = iterate_neighbors(segments, index, step)
    end = Segment([], Term(Role.FILLER))
    return next((segment for segment in neighbors if segment.role not in skipped_roles), end)


def has_location_cue(segments: Sequence[Segment], index: int) -> bool:
    """Tell whether the segment is the X of "near X" or, in the genitive, of "X:n lähellä"."""
    is_genitive = segments[index].tokens[-1].folded.endswith("n")
    if is_genitive and find_neighbor(segments, index, 1).role in LOCATION_CUES:
        return True
    cue = find_neighbor(segments, index, -1)
    if cue.role not in LOCATION_CUES:
        return False
    # In "Kuopion lähellä rauhallinen laavu" the cue belongs to the word before it.
    previous = find_neighbor(segments, segments.index(cue), -1)
    return not (previous.role is Role.LOCATION and previous.tokens[-1].folded.endswith("n"))


def get_source_text(text: str, segments: Sequence[Segment]) -> str:
    return text[segments[0].tokens[0].start : segments[-1].tokens[-1].end]
