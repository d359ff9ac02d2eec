"""A provider's mapping file, which translates its fields and values to the import format."""

import tomllib
from collections.abc import Sequence
from pathlib import Path
from typing import Literal, get_args

from pydantic import BaseModel, ConfigDict, ValidationError

from tuvalle.importers.errors import ImportFailedError
from tuvalle.importers.files.values import normalize_key

FieldName = Literal[
    "id", "name", "category", "type", "lat", "lon", "geometry",
    "firewood", "overnight", "free", "wheelchair", "dogs_allowed", "lit", "lit_length_km",
    "keys_info", "cost_info", "description", "access_type", "temporarily_closed",
    "municipality_name", "access_lat", "access_lon",
]  # fmt: skip

# The names that file formats and GIS programs give to the same fields.
FIELD_ALIASES: dict[FieldName, tuple[str, ...]] = {
    "lat": ("latitude",),
    "lon": ("longitude", "lng"),
    "geometry": ("wkt", "geom"),
    "description": ("desc",),
}
SHAPEFILE_NAME_LENGTH = 10


class FieldMapping(BaseModel):
    model_config = ConfigDict(extra="forbid", coerce_numbers_to_str=True)

    fields: dict[FieldName, str] = {}
    values: dict[FieldName, dict[str, str | bool]] = {}
    defaults: dict[FieldName, str | bool] = {}
    ignore: dict[FieldName, list[str]] = {}

    def find_columns(self, column_names: Sequence[str]) -> dict[FieldName, list[int]]:
        """Return the indexes in `column_names` that match each field of the import format."""
        keys = [normalize_key(name) for name in column_names]
        columns = {}
        for field in get_args(FieldName):
            own_names = (field, field[:SHAPEFILE_NAME_LENGTH], *FIELD_ALIASES.get(field, ()))
            for name in (self.fields[field],) if field in self.fields else own_names:
                if indexes := [i for i, key in enumerate(keys) if key == normalize_key(name)]:
                    columns[field] = indexes
                    break
        return columns


def load_mapping(path: Path) -> FieldMapping:
    try:
        return FieldMapping.model_validate(tomllib.loads(path.read_text(encoding="utf-8-sig")))
    except (tomllib.TOMLDecodeError, UnicodeDecodeError) as error:
        raise ImportFailedError(f"mapping {path.name} is not TOML in UTF-8: {error}") from error
    except ValidationError as error:
        first_error = error.errors()[0]
        key = ".".join(str(part) for part in first_error["loc"][:2])
        raise ImportFailedError(f"mapping {path.name}, key {key}: {first_error['msg']}") from error
