"""Winding lines in metres."""

import numpy as np
from numpy.random import Generator

from tuvalle.projection import Points


def generate_noise(rng: Generator, point_count: int, cycle_counts: Points) -> Points:
    """Return a periodic sum of sine waves in which shorter waves are weaker."""
    angles = np.linspace(0, 2 * np.pi, point_count)[:, None] * cycle_counts
    waves = np.sin(angles + rng.uniform(0, 2 * np.pi, len(cycle_counts)))
    noise: Points = waves @ (rng.uniform(0.3, 1, len(cycle_counts)) / cycle_counts**1.15)
    return noise


def generate_loop(rng: Generator, length_m: float, step_m: float) -> Points:
    """Return a closed line of roughly `length_m` around the origin."""
    point_count = max(40, round(length_m / step_m))
    angles = np.linspace(0, 2 * np.pi, point_count) + rng.uniform(0, 2 * np.pi)
    cycle_counts = np.unique(np.geomspace(2, point_count / 6, 9).round())
    radii = length_m / 9 * np.exp(0.6 * generate_noise(rng, point_count, cycle_counts))
    points = np.column_stack([np.cos(angles), np.sin(angles)]) * radii[:, None]
    points[-1] = points[0]
    return points


def generate_line(rng: Generator, length_m: float, step_m: float) -> Points:
    """Return a line of roughly `length_m` from the origin."""
    point_count = max(12, round(length_m / step_m))
    cycle_counts = np.geomspace(1, point_count / 6, 8)
    noise = generate_noise(rng, point_count, cycle_counts)
    sideways_m = (noise - noise[0]) * length_m / 14
    line = np.linspace(0, 0.8 * length_m, point_count) + 1j * sideways_m
    rotated_line = line * np.exp(1j * rng.uniform(0, 2 * np.pi))
    return np.column_stack([rotated_line.real, rotated_line.imag])


def connect_points(rng: Generator, starts: Points, ends: Points, vertex_count: int) -> Points:
    """Return a gently winding line from each start to its end, shaped (line, vertex, axis)."""
    fractions = np.linspace(0, 1, vertex_count)
    half_cycle_counts = np.arange(1, vertex_count // 2)
    waves = np.sin(np.pi * half_cycle_counts[:, None] * fractions)
    amplitudes = rng.normal(size=(len(starts), len(waves))) * 0.045 / half_cycle_counts**1.4
    chords = (ends - starts)[:, None]
    normals = chords[..., ::-1] * (1, -1)
    lines: Points = starts[:, None] + chords * fractions[:, None]
    lines += normals * (amplitudes @ waves)[..., None]
    # Junctions need exactly equal vertices, which rounding errors would spoil.
    lines[:, -1] = ends
    return lines
