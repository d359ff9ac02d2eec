"""Recognizes the name of a place or a route in a sentence."""

from collections.abc import Iterator, Sequence
from typing import NamedTuple

from sqlalchemy.orm import Session

from tuvalle.search.inflection import Case
from tuvalle.search.keywords import NameMatching, has_named_record
from tuvalle.search.segments import Segment, get_source_text, has_location_cue
from tuvalle.search.vocabulary import Role

MAX_LOOKUPS = 4
MIN_FIRST_WORD_LENGTH = 8


class Candidate(NamedTuple):
    indexes: range
    matching: NameMatching


def find_unknown_runs(segments: Sequence[Segment]) -> Iterator[range]:
    start = None
    for index, segment in enumerate([*segments, None]):
        if segment and segment.role is Role.UNKNOWN:
            start = index if start is None else start
        elif start is not None:
            yield range(start, index)
            start = None


def is_followed_by_category(segments: Sequence[Segment], index: int) -> bool:
    return index + 1 < len(segments) and bool(segments[index + 1].term.categories)


def is_name_like(segments: Sequence[Segment], run: range) -> bool:
    """Tell "niittylahden laavu" and "Karhunkierros" from the adjective of "Pieni laavu"."""
    first, last = segments[run.start].tokens[0], segments[run.stop - 1].tokens[-1]
    # Keyboards capitalize the first word, so there the word must also be long.
    if first.is_capitalized and (run.start > 0 or len(first.text) >= MIN_FIRST_WORD_LENGTH):
        return True
    return last.folded.endswith(("n", "s")) and is_followed_by_category(segments, run.stop - 1)


def generate_candidates(segments: Sequence[Segment]) -> Iterator[Candidate]:
    """Yield the spans that may be a name, longest first."""
    runs = list(find_unknown_runs(segments))
    has_name_word = any(segment.role is Role.LOCATION for segment in segments) or runs
    has_cue = any(segment.role in (Role.NEAR, Role.PREPOSITION) for segment in segments)
    token_count = sum(len(segment.tokens) for segment in segments)
    if has_name_word and not has_cue and token_count > 1:
        yield Candidate(range(len(segments)), NameMatching.WHOLE_NAME)
    for run in runs:
        if has_location_cue(segments, run.start) or has_location_cue(segments, run.stop - 1):
            continue
        is_name = len(run) == len(segments) or is_name_like(segments, run)
        if is_name and is_followed_by_category(segments, run.stop - 1):
            yield Candidate(range(run.start, run.stop + 1), NameMatching.WORDS_WITH_TYPO)
        if is_name:
            yield Candidate(run, NameMatching.WORDS)
    for index, segment in enumerate(segments):
        is_genitive = segment.name and segment.name.case is Case.GENITIVE
        if is_genitive and len(segments) > 2 and is_followed_by_category(segments, index):
            yield Candidate(range(index, index + 2), NameMatching.WHOLE_NAME)


def find_record_name(session: Session, text: str, segments: Sequence[Segment]) -> range:
    """Return the indexes of the segments that name a record, or an empty range."""
    for indexes, matching in list(generate_candidates(segments))[:MAX_LOOKUPS]:
        name = get_source_text(text, segments[indexes.start : indexes.stop])
        if has_named_record(session, name, matching):
            return indexes
    return range(0)
