"""Ascent, descent and the elevation profile of a route."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from tuvalle.routes.polyline import FloatArray, Polyline

SAMPLE_SPACING_M = 10.0
MIN_REVERSAL_M = 3.0
MAX_PROFILE_POINTS = 300
# With less of the route surveyed, a total would be a misleading underestimate.
MIN_SURVEYED_RATIO = 0.8
# Sources write "no elevation" as -9999, or as 0 in formats that cannot omit it.
MIN_ELEVATION_M = -100
MAX_ELEVATION_M = 2500


@dataclass(frozen=True)
class Elevation:
    ascent_m: int
    descent_m: int
    profile: list[tuple[float, float]]


def measure_elevation(lines: Sequence[Polyline]) -> Elevation | None:
    """Return None when the lines lack elevation data. A step across a gap is not counted."""
    samples = []
    start_m = 0.0
    for line in lines:
        if (line_samples := resample_line(line)) is not None:
            samples.append(line_samples + np.array([start_m, 0]))
        start_m += line.length_m
    surveyed_m = sum(rows[-1, 0] - rows[0, 0] for rows in samples)
    if not samples or surveyed_m < MIN_SURVEYED_RATIO * start_m:
        return None

    changes = np.concatenate([np.diff(find_turning_points(rows[:, 1])) for rows in samples])
    return Elevation(
        ascent_m=round(changes[changes > 0].sum()),
        descent_m=round(-changes[changes < 0].sum()),
        profile=build_profile(np.vstack(samples)),
    )


def clean_elevations(part: FloatArray) -> FloatArray:
    """Return `part` with NaN for each no-data marker, which cutting it must not interpolate."""
    elevations = part[:, 2]
    is_known = (elevations > MIN_ELEVATION_M) & (elevations < MAX_ELEVATION_M) & (elevations != 0)
    return np.column_stack([part[:, :2], np.where(is_known, elevations, np.nan)])


def resample_line(line: Polyline) -> FloatArray | None:
    """Return rows of distance and elevation every 10 m over the surveyed part of `line`."""
    elevations = line.vertices[:, 2]
    is_known = ~np.isnan(elevations)
    if is_known.sum() < 2:
        return None
    known_m = line.distances_m[is_known]
    distances_m = np.append(np.arange(known_m[0], known_m[-1], SAMPLE_SPACING_M), known_m[-1])
    return np.column_stack([distances_m, np.interp(distances_m, known_m, elevations[is_known])])


def find_turning_points(elevations: FloatArray) -> list[float]:
    """Return the alternating lows and highs that differ by at least `MIN_REVERSAL_M`."""
    points: list[float] = []
    low = high = float(elevations[0])
    is_climbing: bool | None = None
    for elevation in elevations.tolist():
        if elevation < low:
            low = elevation
        elif elevation > high:
            high = elevation
        if is_climbing is not True and elevation - low >= MIN_REVERSAL_M:
            points.append(low)
            is_climbing, high = True, elevation
        elif is_climbing is not False and high - elevation >= MIN_REVERSAL_M:
            points.append(high)
            is_climbing, low = False, elevation
    return [*points, high if is_climbing else low]


def build_profile(samples: FloatArray) -> list[tuple[float, float]]:
    """Thin `samples` for drawing, keeping both ends and the lowest and the highest point."""
    stride = math.ceil(len(samples) / MAX_PROFILE_POINTS)
    extremes = [int(samples[:, 1].argmin()), int(samples[:, 1].argmax()), len(samples) - 1]
    indexes = np.union1d(np.arange(0, len(samples), stride), extremes)
    return [(distance, elevation) for distance, elevation in samples[indexes].round(1).tolist()]
