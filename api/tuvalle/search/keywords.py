"""Keyword search on the names of places and routes."""

from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, func
from sqlalchemy.orm import Session

from tuvalle.places.models import MapRecord


class KeywordMatch(NamedTuple):
    condition: ColumnElement[bool]
    # Ascending: the best match has the lowest rank.
    rank: ColumnElement[Any]


def build_keyword_match(session: Session, model: type[MapRecord], keywords: str) -> KeywordMatch:
    return KeywordMatch(model.name.icontains(keywords, autoescape=True), func.length(model.name))
