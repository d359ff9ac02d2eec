"""Removes the stretches that a route's parts have in common."""

from collections.abc import Sequence

import numpy as np

from tuvalle.projection import project_points
from tuvalle.routes.polyline import FloatArray, Polyline
from tuvalle.routes.segments import SegmentIndex

OVERLAP_TOLERANCE_M = 2.0
# Parts that only cross or meet are within the tolerance for a shorter distance than this.
MIN_OVERLAP_M = 8.0
MIN_REMAINDER_M = 0.5
SAMPLE_SPACING_M = 10.0


def remove_overlaps(parts: Sequence[Polyline]) -> list[Polyline]:
    """Keep a shared stretch only in the longest part that has it.

    A part that retraces itself is an out-and-back walk, and keeps both passes.
    """
    by_length = sorted(parts, key=lambda part: -part.length_m)
    index = SegmentIndex(by_length)
    vertices = np.vstack([part.projected_vertices for part in by_length])
    # An overlap starts and ends at a vertex of one of the two parts.
    matches = index.find_matches(vertices, OVERLAP_TOLERANCE_M)
    breakpoints_m = np.sort(matches.distances_along_m)

    remainders = [by_length[0]]
    start_m = by_length[0].length_m
    for rank, part in enumerate(by_length[1:], start=1):
        first, last = np.searchsorted(breakpoints_m, [start_m, start_m + part.length_m])
        distances_m = np.union1d(part.distances_m, breakpoints_m[first:last] - start_m)
        stretches = find_overlaps(part, distances_m, index, rank)
        if len(stretches) > 0:
            # A long segment may only cross other lines at the three points that were tested.
            samples_m = [np.arange(start, end, SAMPLE_SPACING_M) for start, end in stretches]
            distances_m = np.union1d(distances_m, np.concatenate(samples_m))
            stretches = find_overlaps(part, distances_m, index, rank)
        remainders += cut_out(part, stretches)
        start_m += part.length_m
    return remainders


def find_overlaps(
    part: Polyline, distances_m: FloatArray, index: SegmentIndex, rank: int
) -> FloatArray:
    """Return the start and end of each stretch of `part` on one of the first `rank` lines."""
    midpoints_m = (distances_m[:-1] + distances_m[1:]) / 2
    samples = project_points(part.interpolate(np.concatenate([distances_m, midpoints_m]))[:, :2])
    matches = index.find_matches(samples, OVERLAP_TOLERANCE_M)
    is_covered = np.zeros(len(samples), dtype=bool)
    is_covered[matches.point_indexes[index.line_indexes[matches.segment_indexes] < rank]] = True

    at_ends, at_midpoints = np.split(is_covered, [len(distances_m)])
    is_interval_covered = at_ends[:-1] & at_ends[1:] & at_midpoints
    edges = np.flatnonzero(np.diff(is_interval_covered, prepend=False, append=False))
    stretches: FloatArray = distances_m[edges].reshape(-1, 2)
    if is_interval_covered.all():
        return stretches
    return stretches[stretches[:, 1] - stretches[:, 0] >= MIN_OVERLAP_M]


def cut_out(part: Polyline, stretches: FloatArray) -> list[Polyline]:
    if len(stretches) == 0:
        return [part]
    kept = np.concatenate([[0.0], stretches.ravel(), [part.length_m]]).reshape(-1, 2)
    return [part.cut(start, end) for start, end in kept if end - start >= MIN_REMAINDER_M]
