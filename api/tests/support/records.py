"""Inserts places and routes. Each function commits and returns the model."""

import uuid

import numpy as np

from tuvalle.places.models import Place, Provider
from tuvalle.routes.measurement import measure_route
from tuvalle.routes.models import Route


def insert_record(session, model, columns):
    session.merge(Provider(name="test", source="registry", credit="Test registry"))
    session.flush()
    record = model(**{"provider_name": "test", "source_id": uuid.uuid4().hex, **columns})
    session.add(record)
    session.commit()
    return record


def insert_place(session, **columns):
    defaults = {"name": "Niittylahden laavu", "category": "lean_to", "lat": 62.9, "lon": 27.7}
    return insert_record(session, Place, defaults | columns)


def insert_route(session, parts=(((27.7, 62.9), (27.7, 62.91)),), **columns):
    """`parts` holds lines of (lon, lat) or (lon, lat, elevation)."""
    arrays = [np.array([(*point, np.nan)[:3] for point in part], dtype=float) for part in parts]
    defaults = {"name": "Orinoron kierros", "type": "hiking", **vars(measure_route(arrays))}
    return insert_record(session, Route, defaults | columns)
