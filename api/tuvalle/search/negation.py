"""Finds what a negation applies to. In doubt a filter counts as negated, and so stays off."""

from collections.abc import Sequence

from tuvalle.search.segments import NEAR_WATER, Segment, find_neighbor, iterate_neighbors
from tuvalle.search.vocabulary import Role, Term

NEGATIONS = (Role.NOT, Role.WITHOUT, Role.PROHIBITED)
TRANSPARENT_ROLES = (Role.FILLER, Role.PREPOSITION, Role.NEAR, Role.AROUND)


def find_following_targets(segments: Sequence[Segment], index: int) -> list[Segment]:
    """Return the next filter or location, and those joined to it: "no dogs or firewood"."""
    targets: list[Segment] = []
    is_open = True
    accepts_location = True
    for segment in iterate_neighbors(segments, index, 1):
        if segment.role is Role.AND:
            is_open = True
        elif segment.role in TRANSPARENT_ROLES:
            # After a first target, "and near X" starts a new condition.
            is_open = is_open and not (targets and segment.role is not Role.FILLER)
        elif segment.role in (Role.UNKNOWN, Role.UNSUPPORTED) and not targets:
            # "no barking dogs" still negates dogs, but "no crowds near Kuopio" keeps Kuopio.
            accepts_location = False
        elif targets and segment.is_filter and segment.term == targets[-1].term:
            # The same filter in two words: "not wheelchair accessible".
            targets.append(segment)
        elif not is_open:
            break
        elif segment.is_filter and (accepts_location or segment.term != NEAR_WATER):
            targets.append(segment)
            is_open = False
        elif segment.role is Role.LOCATION and accepts_location and not targets:
            return [segment]
        elif segment.role is not Role.CLAUSE_START or targets or not accepts_location:
            break
    return targets


def find_preceding_targets(segments: Sequence[Segment], index: int) -> list[Segment]:
    """Return the attributes of "dogs are not allowed" and "koirat ja yöpyminen kielletty"."""
    target = find_neighbor(segments, index, -1)
    if not target.term.attributes or target.term.categories or target.term == NEAR_WATER:
        return []
    before = find_neighbor(segments, segments.index(target), -1)
    if before.role is Role.AND:
        return [*find_preceding_targets(segments, segments.index(before)), target]
    return [target]


def find_negated_segments(segments: Sequence[Segment], index: int) -> list[Segment]:
    """Return the segments that the negation at `index` applies to."""
    following = find_following_targets(segments, index)
    if segments[index].role is Role.WITHOUT:
        return following
    adjacent = find_neighbor(segments, index, 1, skipped_roles=(Role.PREPOSITION, Role.NEAR))
    if segments[index].role is Role.NOT and adjacent in following and adjacent.is_filter:
        return following
    preceding = find_preceding_targets(segments, index)
    if not preceding:
        return following
    # "koiria ei saa tuoda" looks back, but "ilmainen, ei tarvitse polttopuita" looks ahead.
    next_segment = find_neighbor(segments, index, 1)
    is_ambiguous = segments[index].role is Role.NOT and next_segment.term.attributes
    return preceding + (following if is_ambiguous and next_segment.term != NEAR_WATER else [])


def apply_negations(segments: list[Segment]) -> list[Segment]:
    """Merge each negation and its targets into one segment that is reported as not understood."""
    spans = []
    for index, segment in enumerate(segments):
        if segment.role in NEGATIONS:
            indexes = [index, *map(segments.index, find_negated_segments(segments, index))]
            spans.append(range(min(indexes), max(indexes) + 1))

    result: list[Segment] = []
    for index, segment in enumerate(segments):
        if not any(index in span for span in spans):
            result.append(segment)
        elif any(index in span and index - 1 in span for span in spans):
            result[-1].tokens = [*result[-1].tokens, *segment.tokens]
        else:
            result.append(Segment(segment.tokens, Term(Role.UNSUPPORTED)))
    return result
