"""The rating average and count of places."""

from collections.abc import Collection
from typing import NamedTuple

from sqlalchemy.orm import Session


class Rating(NamedTuple):
    average: float
    review_count: int


def load_ratings(session: Session, place_ids: Collection[int]) -> dict[int, Rating]:
    """Return the rating of each of `place_ids` that has a visible review."""
    return {}
