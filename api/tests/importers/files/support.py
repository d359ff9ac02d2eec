import numpy as np
import pyogrio
import shapely
from rich.progress import Progress

from tuvalle.importers.files.layers import ReadOptions
from tuvalle.importers.files.mapping import FieldMapping
from tuvalle.importers.files.source import FileSource
from tuvalle.importers.records import SkippedRecord


def read_file(path, mapping=None, **options):
    source = FileSource(path, FieldMapping(**mapping or {}), ReadOptions(**options))
    return list(source.read_records(Progress(disable=True)))


def list_skips(records):
    return [
        f"{item.location}: {item.reason}" for item in records if isinstance(item, SkippedRecord)
    ]


def write_layer(path, columns, geometries=None, **options):
    """`columns` maps each field name to its values."""
    arrays = [
        np.array(values, dtype=object if isinstance(values[0], str) else None)
        for values in columns.values()
    ]
    if geometries:
        options["geometry_type"] = geometries[0].geom_type
    wkb = shapely.to_wkb(geometries) if geometries else None
    pyogrio.raw.write(path, wkb, arrays, list(columns), **options)
    return path
