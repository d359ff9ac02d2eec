from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select, update
from sqlalchemy.orm import Session

from tuvalle.accounts.content import insert_with_client_id, select_merged_ids
from tuvalle.accounts.models import User
from tuvalle.errors import NotFoundError
from tuvalle.pagination import PageQuery
from tuvalle.places.models import Place
from tuvalle.reviews.models import Review
from tuvalle.reviews.ratings import LISTED_REVIEWS
from tuvalle.reviews.schemas import ReviewInput, ReviewOutput, ReviewPage

SELECT_REVIEWS = select(
    *Review.__table__.columns, User.id.label("author_uid"), User.display_name.label("author_name")
).join_from(Review, User)


def list_reviews(session: Session, place_id: int, query: PageQuery) -> ReviewPage:
    """Return the visible reviews, the most recently written or edited first."""
    listed = LISTED_REVIEWS.c
    count_rows = session.execute(
        select(listed.stars, func.count()).where(listed.place_id == place_id).group_by(listed.stars)
    )
    count_by_stars: dict[int, int] = dict(count_rows.all())
    page_ids = (
        select(listed.id)
        .where(listed.place_id == place_id)
        .order_by(listed.updated_at.desc(), listed.id.desc())
        .offset(query.cursor)
        .limit(query.limit)
    )
    rows = session.execute(
        SELECT_REVIEWS.where(Review.id.in_(page_ids)).order_by(
            Review.updated_at.desc(), Review.id.desc()
        )
    )
    total_count = sum(count_by_stars.values())
    return ReviewPage(
        items=[ReviewOutput.model_validate(row._mapping) for row in rows],
        total_count=total_count,
        next_cursor=query.get_next_cursor(total_count),
        star_counts=[count_by_stars.get(stars, 0) for stars in range(1, 6)],
    )


def match_own_reviews(author_id: UUID, place_id: int) -> ColumnElement[bool]:
    return (Review.author_id == author_id) & Review.place_id.in_(select_merged_ids(Place, place_id))


def find_own_review(session: Session, author_id: UUID, place_id: int) -> ReviewOutput | None:
    """Return the author's review of the place, even when it is hidden."""
    row = session.execute(
        SELECT_REVIEWS.where(match_own_reviews(author_id, place_id)).order_by(
            Review.place_id != place_id, Review.place_id
        )
    ).first()
    return ReviewOutput.model_validate(row._mapping) if row else None


def get_own_review(session: Session, author_id: UUID, place_id: int) -> ReviewOutput:
    review = find_own_review(session, author_id, place_id)
    if review is None:
        raise NotFoundError(f"The user has no review of place {place_id}")
    return review


def save_review(session: Session, author: User, place_id: int, body: ReviewInput) -> ReviewOutput:
    """Create or edit the review. Repeating a request changes nothing; a hidden one stays hidden.

    The caller holds the lock on `author`.
    """
    existing = find_own_review(session, author.id, place_id)
    if existing is None:
        insert_with_client_id(
            session, Review, **body.model_dump(), place_id=place_id, author_id=author.id
        )
    elif (existing.stars, existing.text) != (body.stars, body.text):
        session.execute(
            update(Review)
            .where(Review.id == existing.id)
            .values(stars=body.stars, text=body.text, updated_at=func.now())
        )
    return get_own_review(session, author.id, place_id)


def delete_review(session: Session, author_id: UUID, place_id: int) -> None:
    get_own_review(session, author_id, place_id)
    session.execute(delete(Review).where(match_own_reviews(author_id, place_id)))
