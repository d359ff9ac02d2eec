"""Turns a sentence in Finnish, Swedish or English into filters."""

import unicodedata
from collections.abc import Sequence

from sqlalchemy.orm import Session

from tuvalle.search import locations
from tuvalle.search.gazetteer import match_names, serialize_locations
from tuvalle.search.inflection import Case
from tuvalle.search.negation import apply_negations
from tuvalle.search.record_names import find_record_name
from tuvalle.search.schemas import DEFAULT_RADIUS_KM, ParsedFilters, ParseRequest, ParseResult
from tuvalle.search.segments import (
    NEAR_WATER,
    Segment,
    collect_phrases,
    find_neighbor,
    get_source_text,
    has_location_cue,
    split_segments,
)
from tuvalle.search.spelling import reinterpret_token
from tuvalle.search.text import Token, tokenize_text
from tuvalle.search.vocabulary import Role, Term

MIN_RADIUS_KM = 0.1
MAX_RADIUS_KM = 500
FROM_WORDS = ("from", "fran", "ifran")
RADIUS_CUES = (Role.RADIUS, Role.LOCATION, Role.USER_LOCATION)
REPORTED_ROLES = (Role.UNKNOWN, Role.UNSUPPORTED, Role.LOCATION, Role.DISTANCE)


def reinterpret_unknown_words(segments: Sequence[Segment], indexes: range) -> list[Token]:
    """Return the tokens of `indexes`, with guesses for the words that cannot be a location."""
    tokens: list[Token] = []
    for index in indexes:
        segment = segments[index]
        is_proper_noun = index > 0 and segment.tokens[0].text.istitle()
        if segment.role is Role.UNKNOWN and not (
            is_proper_noun or locations.is_unresolved_location(segments, index)
        ):
            tokens += reinterpret_token(segment.tokens[0])
        else:
            tokens += segment.tokens
    return tokens


def split_sentence(session: Session, text: str) -> list[Segment]:
    """Segment `text`. A record's name takes precedence over guesses and over imported locations."""
    tokens = tokenize_text(text)
    names = match_names(session, collect_phrases(tokens))
    first_pass = split_segments(tokens, names)
    locations.discard_unlikely_names(first_pass, accepted_cases={Case.LOCATIVE})
    name_indexes = find_record_name(session, text, first_pass)

    before = reinterpret_unknown_words(first_pass, range(name_indexes.start))
    after = reinterpret_unknown_words(first_pass, range(name_indexes.stop, len(first_pass)))
    name_tokens = [token for index in name_indexes for token in first_pass[index].tokens]
    name_segments = [Segment(name_tokens, Term(Role.KEYWORDS))] if name_tokens else []
    segments = [*split_segments(before, names), *name_segments, *split_segments(after, names)]
    locations.discard_unlikely_names(segments, accepted_cases=set(Case))
    return segments


def resolve_water_term(segments: Sequence[Segment], index: int) -> Term:
    term = segments[index].term
    has_preposition = find_neighbor(segments, index, -1).role is Role.PREPOSITION
    is_near = has_preposition or has_location_cue(segments, index)
    if not term.categories:
        return NEAR_WATER if is_near else Term(Role.UNSUPPORTED)
    # "sauna by the beach" is a shore, but "dogs on the beach" asks for a beach.
    has_other_category = sum(bool(segment.term.categories) for segment in segments) > 1
    return NEAR_WATER if is_near and has_other_category else term


def resolve_contextual_terms(segments: Sequence[Segment]) -> None:
    for index, segment in enumerate(segments):
        previous = find_neighbor(segments, index, -1)
        following = find_neighbor(segments, index, 1)
        if segment.role is Role.WATER_IF_NEAR:
            segment.term = resolve_water_term(segments, index)
        elif previous.role is Role.DISTANCE and segment.tokens[-1].folded in FROM_WORDS:
            # After a distance, "away from" is no negation.
            segment.term = Term(Role.RADIUS)
        elif segment.role is Role.GENERIC_ROUTE and any(
            neighbor.role is Role.FILTER and neighbor.term.route_types
            for neighbor in (previous, following)
        ):
            segment.term = Term(Role.FILLER)


def find_radius(segments: Sequence[Segment]) -> Segment | None:
    """Return the distance that is a radius. In "10 km hiking trail" it is a length."""
    has_route = any(segment.term.route_types for segment in segments)
    for index, segment in enumerate(segments):
        if segment.role is Role.DISTANCE and MIN_RADIUS_KM <= segment.distance_km <= MAX_RADIUS_KM:
            previous = find_neighbor(segments, index, -1)
            following = find_neighbor(segments, index, 1)
            if not has_route or previous.role in RADIUS_CUES or following.role in RADIUS_CUES:
                return segment
    return None


def parse_sentence(session: Session, request: ParseRequest) -> ParseResult:
    text = unicodedata.normalize("NFC", request.text)
    segments = split_sentence(session, text)
    resolve_contextual_terms(segments)
    segments = apply_negations(segments)

    choice = locations.choose_location(session, segments)
    candidates = serialize_locations(choice.candidates, request.language)
    near = candidates[0] if candidates else None
    unresolved = [] if near else locations.find_unresolved_location(segments)
    if unresolved:
        suggestions = locations.suggest_locations(session, unresolved)
        candidates = serialize_locations(suggestions, request.language)

    radius = find_radius(segments)
    radius_km = radius.distance_km if radius else near.radius_km if near else DEFAULT_RADIUS_KM
    for candidate in candidates if radius else ():
        candidate.radius_km = radius_km
    uses_user_location = radius is not None or locations.refers_to_user_location(segments)

    terms = [segment.term for segment in segments]
    understood = [*choice.segments, *unresolved, radius]
    keywords = [segment for segment in segments if segment.role is Role.KEYWORDS]
    unknown_words = [
        get_source_text(text, [segment])
        for segment in segments
        if segment.role in REPORTED_ROLES and segment not in understood
    ]
    return ParseResult(
        filters=ParsedFilters(
            categories=list(dict.fromkeys(item for term in terms for item in term.categories)),
            route_types=list(dict.fromkeys(item for term in terms for item in term.route_types)),
            attributes=list(dict.fromkeys(item for term in terms for item in term.attributes)),
            near=near,
            near_user_location=uses_user_location and not near and not unresolved,
            radius_km=radius_km,
        ),
        keywords=get_source_text(text, keywords) if keywords else None,
        unknown_words=list(dict.fromkeys(unknown_words)),
        location_candidates=candidates if unresolved or len(candidates) > 1 else [],
        unresolved_location=get_source_text(text, unresolved) if unresolved else None,
    )
