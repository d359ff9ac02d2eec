"""Decides which location a sentence is about."""

from collections.abc import Sequence
from dataclasses import dataclass, field

from sqlalchemy.orm import Session

from tuvalle.search.gazetteer import find_locations, match_names
from tuvalle.search.inflection import LOCATIVE_ENDINGS, Case
from tuvalle.search.keywords import TYPO_WORD_LENGTHS, generate_typo_variants
from tuvalle.search.models import Location
from tuvalle.search.segments import (
    LOCATION_CUES,
    NEAR_WATER,
    UNKNOWN,
    Segment,
    find_neighbor,
    has_location_cue,
    iterate_neighbors,
    join_folded,
)
from tuvalle.search.vocabulary import Role

MAX_CANDIDATES = 8
MAX_MENTIONS = 3
# A name this long is a compound, and so not an ordinary word such as "kallio".
MIN_DISTINCTIVE_NAME_LENGTH = 9


@dataclass
class LocationChoice:
    candidates: list[Location] = field(default_factory=list)
    # The mentions that the choice accounts for. Any other is reported as not understood.
    segments: list[Segment] = field(default_factory=list)


def discard_unlikely_names(segments: Sequence[Segment], accepted_cases: set[Case]) -> None:
    """Almost any word is a name in a full gazetteer, so an imported name needs more evidence."""
    for index, segment in enumerate(segments):
        name = segment.name
        if name is None or name.is_bundled or has_location_cue(segments, index):
            continue
        is_distinctive = len(name.spelling) >= MIN_DISTINCTIVE_NAME_LENGTH
        is_proper_noun = index > 0 and segment.tokens[0].is_capitalized
        if name.case not in accepted_cases or not (is_distinctive or is_proper_noun):
            segment.term, segment.name = UNKNOWN, None


def choose_location(session: Session, segments: Sequence[Segment]) -> LocationChoice:
    """Prefer a mention that another one locates ("Koli, Lieksa"), then one after "near"."""
    indexes = sorted(range(len(segments)), key=lambda index: not has_location_cue(segments, index))
    named = [(segments[index], name) for index in indexes if (name := segments[index].name)]
    mentions = {
        segment: find_locations(session, name.spelling, MAX_CANDIDATES)
        for segment, name in named[:MAX_MENTIONS]
    }
    for segment, candidates in mentions.items():
        for other, containers in mentions.items():
            inside = [item for item in candidates if containers[0].contains(item)]
            if other is not segment and inside:
                return LocationChoice(inside, [segment, other])
    for segment, candidates in mentions.items():
        return LocationChoice(list(candidates), [segment])
    return LocationChoice()


def is_unresolved_location(segments: Sequence[Segment], index: int) -> bool:
    if has_location_cue(segments, index):
        return True
    token = segments[index].tokens[0]
    previous = find_neighbor(segments, index, -1)
    following = find_neighbor(segments, index, 1)
    if token.is_capitalized and index > 0:
        return (
            previous.role in (Role.PREPOSITION, Role.DISTANCE, Role.RADIUS)
            or NEAR_WATER in (previous.term, following.term)
            or token.folded.endswith(LOCATIVE_ENDINGS)
        )
    # "inom 10 km från narnia", "10 km säteellä narniasta", "Narniassa laavu".
    before_preposition = find_neighbor(segments, index, -1, (Role.FILLER, Role.PREPOSITION))
    return before_preposition.role in (Role.DISTANCE, Role.RADIUS) or (
        token.is_capitalized and token.folded.endswith(LOCATIVE_ENDINGS)
    )


def find_unresolved_location(segments: Sequence[Segment]) -> list[Segment]:
    """Return the unknown words that stand where a location would."""
    for index, segment in enumerate(segments):
        if segment.role is Role.UNKNOWN and is_unresolved_location(segments, index):
            words = [segment]
            for neighbor in iterate_neighbors(segments, index, 1):
                if neighbor.role is not Role.UNKNOWN or not neighbor.tokens[0].is_capitalized:
                    break
                words.append(neighbor)
            return words
    return []


def suggest_locations(session: Session, words: Sequence[Segment]) -> list[Location]:
    """Return the bundled locations whose name is one typo away from `words`."""
    phrase = join_folded([token for segment in words for token in segment.tokens])
    if len(phrase) not in TYPO_WORD_LENGTHS:
        return []
    matches = match_names(session, generate_typo_variants(phrase)).values()
    spellings = sorted({match.spelling for match in matches if match.is_bundled})
    locations = [find_locations(session, spelling, 1)[0] for spelling in spellings[:MAX_MENTIONS]]
    return list(dict.fromkeys(locations))


def refers_to_user_location(segments: Sequence[Segment]) -> bool:
    """Tell whether the sentence has "near me", or a "nearby" that introduces nothing."""
    for index, segment in enumerate(segments):
        if segment.role is Role.USER_LOCATION:
            return True
        if segment.role is Role.NEAR:
            previous = find_neighbor(segments, index, -1)
            following = find_neighbor(segments, index, 1, (Role.FILLER, *LOCATION_CUES))
            # "järven lähellä", "near a lake".
            is_postposition = previous.term == NEAR_WATER and previous.tokens[-1].folded[-1] == "n"
            if not is_postposition and following.term != NEAR_WATER:
                return True
    return False
