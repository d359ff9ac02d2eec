"""Joins, orients and orders lines by their ends."""

from collections.abc import Sequence
from itertools import pairwise

import numpy as np
from scipy.spatial import KDTree

from tuvalle.routes.polyline import FloatArray, Polyline

# Ends drawn to meet miss each other by a few metres. Anything wider is a gap.
TOUCH_TOLERANCE_M = 5.0
SAME_VERTEX_M = 0.5


def get_ends(lines: Sequence[Polyline]) -> FloatArray:
    """Line `i` starts at row `2 * i` and ends at row `2 * i + 1`; `end ^ 1` is the other end."""
    return np.vstack([line.projected_vertices[[0, -1]] for line in lines])


def pair_ends(parts: Sequence[Polyline]) -> dict[int, int]:
    """Map each end to the end that continues it. Ends at a junction of three or more get none."""
    ends = get_ends(parts)
    partners = {}
    for end, neighbours in enumerate(KDTree(ends).query_ball_point(ends, TOUCH_TOLERANCE_M)):
        others = [other for other in neighbours if other // 2 != end // 2]
        # Both ends of a very short part are near the same neighbours, but make no junction.
        branch_count = sum(parts[other // 2].length_m > TOUCH_TOLERANCE_M for other in neighbours)
        if others and branch_count <= 2:
            partners[end] = others[np.linalg.norm(ends[others] - ends[end], axis=1).argmin()]
    return {end: partner for end, partner in partners.items() if partners.get(partner) == end}


def join_parts(parts: Sequence[Polyline]) -> list[Polyline]:
    partners = pair_ends(parts)
    free_ends = [end for end in range(2 * len(parts)) if end not in partners]
    visited: set[int] = set()
    lines = []
    # The parts left after the free ends form closed rings.
    for first_end in [*free_ends, *range(0, 2 * len(parts), 2)]:
        entry_ends = []
        end: int | None = first_end
        while end is not None and end // 2 not in visited:
            visited.add(end // 2)
            entry_ends.append(end)
            end = partners.get(end ^ 1)
        if entry_ends:
            lines.append(concatenate_lines(orient_lines(parts, entry_ends)))
    return lines


def join_in_order(lines: Sequence[Polyline]) -> list[Polyline]:
    """Join each line that starts where the previous one ends."""
    chains: list[list[Polyline]] = []
    for line in lines:
        if chains and measure_gap_m(chains[-1][-1], line) <= TOUCH_TOLERANCE_M:
            chains[-1].append(line)
        else:
            chains.append([line])
    return [concatenate_lines(chain) for chain in chains]


def measure_gap_m(previous: Polyline, following: Polyline) -> float:
    return float(np.linalg.norm(following.projected_vertices[0] - previous.projected_vertices[-1]))


def concatenate_lines(lines: Sequence[Polyline]) -> Polyline:
    if len(lines) == 1:
        return lines[0]
    continuations = [
        line.vertices[1:] if measure_gap_m(previous, line) < SAME_VERTEX_M else line.vertices
        for previous, line in pairwise(lines)
    ]
    return Polyline(np.vstack([lines[0].vertices, *continuations]))


def orient_lines(lines: Sequence[Polyline], entry_ends: Sequence[int]) -> list[Polyline]:
    """Return the chain entered at `entry_ends`, in the direction that most of it was drawn in."""
    forward_m = sum(lines[end // 2].length_m * (-1 if end % 2 else 1) for end in entry_ends)
    if forward_m < 0:
        entry_ends = [end ^ 1 for end in reversed(entry_ends)]
    return [lines[end // 2].reverse() if end % 2 else lines[end // 2] for end in entry_ends]


def order_lines(lines: Sequence[Polyline]) -> list[Polyline]:
    """Grow a chain from the longest line, adding the nearest line at either end of the chain."""
    ends = get_ends(lines)
    longest = max(range(len(lines)), key=lambda index: lines[index].length_m)
    entry_ends = [2 * longest]
    is_used = np.arange(len(ends)) // 2 == longest
    while not is_used.all():
        chain_ends = ends[[entry_ends[-1] ^ 1, entry_ends[0]]]
        gaps_m = np.linalg.norm(ends - chain_ends[:, None], axis=2)
        gaps_m[:, is_used] = np.inf
        is_at_start, end = divmod(int(gaps_m.argmin()), len(ends))
        entry_ends = [end ^ 1, *entry_ends] if is_at_start else [*entry_ends, end]
        is_used[[end, end ^ 1]] = True
    return orient_lines(lines, entry_ends)
