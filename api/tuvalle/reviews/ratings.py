"""The rating average and count of places.

They are aggregated on each read, so no write, concurrent or by hand, can leave them stale.
"""

from collections.abc import Collection
from typing import NamedTuple

from sqlalchemy import ARRAY, Integer, Subquery, bindparam, exists, func, literal_column, select
from sqlalchemy.orm import Session, aliased

from tuvalle.places.models import Place
from tuvalle.reviews.models import Review


class Rating(NamedTuple):
    average: float
    review_count: int


def build_listed_reviews() -> Subquery:
    """Return the visible reviews, each under the id of the place that lists it.

    A place also lists the reviews of the duplicates merged into it, but only one per author:
    the review of the place itself, or else that of the duplicate with the lowest id.
    """
    # A literal, unlike a bound parameter, lets a prepared statement use the partial index.
    is_visible = Review.status == literal_column("'visible'")
    other_review, other_place = aliased(Review), aliased(Place)
    is_superseded = exists().where(
        other_review.author_id == Review.author_id,
        other_review.place_id == other_place.id,
        (other_place.id == Place.merged_into_id)
        | ((other_place.merged_into_id == Place.merged_into_id) & (other_place.id < Place.id)),
    )
    columns = (Review.id, Review.stars, Review.updated_at)
    own_reviews = select(Review.place_id, *columns).where(is_visible)
    merged_reviews = (
        select(Place.merged_into_id, *columns)
        .join_from(Review, Place)
        .where(is_visible, Place.merged_into_id.is_not(None), ~is_superseded)
    )
    return own_reviews.union_all(merged_reviews).subquery("listed_reviews")


LISTED_REVIEWS = build_listed_reviews()
SELECT_RATINGS = (
    select(LISTED_REVIEWS.c.place_id, func.avg(LISTED_REVIEWS.c.stars), func.count())
    .where(LISTED_REVIEWS.c.place_id == func.any(bindparam("place_ids", type_=ARRAY(Integer))))
    .group_by(LISTED_REVIEWS.c.place_id)
)


def load_ratings(session: Session, place_ids: Collection[int]) -> dict[int, Rating]:
    """Return the rating of each of `place_ids` that has a visible review."""
    rows = session.execute(SELECT_RATINGS, {"place_ids": list(place_ids)})
    return {place_id: Rating(float(average), count) for place_id, average, count in rows}
