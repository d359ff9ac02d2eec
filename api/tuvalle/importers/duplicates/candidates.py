"""The stored records that may be duplicates, and the search for their neighbours."""

from collections.abc import Iterator, Sequence
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray
from scipy.spatial import KDTree

# Bounds the work when thousands of records share one position.
MAX_NEIGHBOURS = 16


class Match(NamedTuple):
    """Two records that show the same thing. Sorting puts the most certain match first."""

    # How many of name and category differ.
    difference_count: int
    distance_m: float
    first_id: int
    second_id: int


def find_neighbour_pairs(
    points: NDArray[np.float64], provider_names: Sequence[str], radius_m: float
) -> Iterator[tuple[int, int, float]]:
    """Yield both indexes and the distance of `points` from different providers, each pair once."""
    _, provider_indexes = np.unique(provider_names, return_inverse=True)
    for provider_index in range(provider_indexes.max(initial=0)):
        own_indexes = np.flatnonzero(provider_indexes == provider_index)
        other_indexes = np.flatnonzero(provider_indexes > provider_index)
        distances, neighbours = KDTree(points[own_indexes]).query(
            points[other_indexes], k=MAX_NEIGHBOURS, distance_upper_bound=radius_m
        )
        rows, columns = np.nonzero(np.isfinite(distances))
        yield from zip(
            own_indexes[neighbours[rows, columns]].tolist(),
            other_indexes[rows].tolist(),
            distances[rows, columns].tolist(),
            strict=True,
        )
