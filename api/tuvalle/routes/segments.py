"""A spatial index over the segments of lines."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
import shapely
from numpy.typing import NDArray

from tuvalle.routes.polyline import FloatArray, Polyline

# The tree holds runs of segments: a Shapely object for each segment costs more than any search.
RUN_LENGTH = 8


@dataclass(frozen=True)
class SegmentMatches:
    """Parallel arrays with one entry for each pair of a point and a segment near it."""

    point_indexes: NDArray[np.intp]
    segment_indexes: NDArray[np.intp]
    offsets_m: FloatArray
    # The distance along the lines laid end to end. A gap between two lines adds nothing.
    distances_along_m: FloatArray


class SegmentIndex:
    def __init__(self, lines: Sequence[Polyline]) -> None:
        self.starts = np.vstack([line.projected_vertices[:-1] for line in lines])
        self.ends = np.vstack([line.projected_vertices[1:] for line in lines])
        self.lengths_m = np.concatenate([np.diff(line.distances_m) for line in lines])
        self.start_distances_m = np.cumsum(self.lengths_m) - self.lengths_m
        self.line_indexes = np.repeat(
            np.arange(len(lines)), [len(line.vertices) - 1 for line in lines]
        )
        run_starts = np.arange(0, len(self.starts), RUN_LENGTH)
        lower_corners = np.minimum.reduceat(np.minimum(self.starts, self.ends), run_starts)
        upper_corners = np.maximum.reduceat(np.maximum(self.starts, self.ends), run_starts)
        self.tree = shapely.STRtree(shapely.box(*lower_corners.T, *upper_corners.T))

    def find_matches(self, points: FloatArray, radius_m: float) -> SegmentMatches:
        """Return the segments within `radius_m` of each projected point, by point and segment."""
        boxes = shapely.box(*(points - radius_m).T, *(points + radius_m).T)
        pairs = self.tree.query(boxes)
        run_point_indexes, run_indexes = pairs[:, np.lexsort(pairs[::-1])]
        segment_indexes = (run_indexes[:, None] * RUN_LENGTH + np.arange(RUN_LENGTH)).ravel()
        is_segment = segment_indexes < len(self.starts)
        point_indexes = np.repeat(run_point_indexes, RUN_LENGTH)[is_segment]
        segment_indexes = segment_indexes[is_segment]

        directions = self.ends[segment_indexes] - self.starts[segment_indexes]
        relative = points[point_indexes] - self.starts[segment_indexes]
        squared_lengths = np.maximum((directions**2).sum(axis=1), np.finfo(float).eps)
        fractions = np.clip((relative * directions).sum(axis=1) / squared_lengths, 0, 1)
        offsets_m = np.hypot(*(relative - fractions[:, None] * directions).T)
        distances_along_m = (
            self.start_distances_m[segment_indexes] + fractions * self.lengths_m[segment_indexes]
        )

        is_near = offsets_m <= radius_m
        return SegmentMatches(
            point_indexes[is_near],
            segment_indexes[is_near],
            offsets_m[is_near],
            distances_along_m[is_near],
        )
