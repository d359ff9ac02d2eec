"""Reads a layer's rows by the field names of the import format."""

from collections.abc import Callable, Sequence
from typing import TypeVar

from tuvalle.importers.errors import ImportFailedError, InvalidRecordError
from tuvalle.importers.files.layers import Row
from tuvalle.importers.files.mapping import FieldMapping, FieldName
from tuvalle.importers.files.values import normalize_key, quote_value

ValueT = TypeVar("ValueT")

GEOPACKAGE_ROW_ID = "fid"


def normalize_value(text: str) -> str:
    return " ".join(text.casefold().split())


class FieldReader:
    def __init__(self, column_names: Sequence[str], mapping: FieldMapping) -> None:
        self.column_names = column_names
        self.indexes = mapping.find_columns(column_names)
        self.defaults = {field: str(value) for field, value in mapping.defaults.items()}
        self.present_fields = {*self.indexes, *self.defaults}
        self.translations = {
            field: {normalize_value(source): str(target) for source, target in values.items()}
            for field, values in mapping.values.items()
        }
        self.ignored_values = {
            field: set(map(normalize_value, values)) for field, values in mapping.ignore.items()
        }

    def has_field(self, field: FieldName) -> bool:
        return field in self.present_fields

    def require_field(self, field: FieldName) -> None:
        if not self.has_field(field):
            raise ImportFailedError(
                f"the file has no field {field!r}, only {', '.join(map(repr, self.column_names))}. "
                "Name the field that holds it with --mapping"
            )

    def get_column_name(self, field: FieldName) -> str:
        return self.column_names[self.indexes[field][0]] if field in self.indexes else field

    def list_unused_columns(self) -> list[str]:
        used_indexes = {index for indexes in self.indexes.values() for index in indexes}
        return [
            name
            for index, name in enumerate(self.column_names)
            if index not in used_indexes and normalize_key(name) not in ("", GEOPACKAGE_ROW_ID)
        ]

    def get_cell(self, row: Row, field: FieldName) -> str:
        indexes = self.indexes.get(field)
        if indexes is None:
            return ""
        if len(indexes) == 1:
            return row.cells[indexes[0]]
        cells = {row.cells[index] for index in indexes} - {""}
        if len(cells) > 1:
            raise InvalidRecordError(field, "two columns of this name have different values")
        return cells.pop() if cells else ""

    def find_ignore_reason(self, row: Row) -> str | None:
        for field, values in self.ignored_values.items():
            cell = self.get_cell(row, field)
            if normalize_value(cell) in values:
                return f"the mapping ignores {self.get_column_name(field)} {quote_value(cell)}"
        return None

    def read_optional(
        self, row: Row, field: FieldName, parse: Callable[[str], ValueT]
    ) -> ValueT | None:
        if field not in self.present_fields:
            return None
        text = self.get_cell(row, field)
        if field in self.translations:
            text = self.translations[field].get(normalize_value(text), text)
        text = text or self.defaults.get(field, "")
        if not text:
            return None
        try:
            return parse(text)
        except ValueError as error:
            raise InvalidRecordError(self.get_column_name(field), str(error)) from error

    def read_required(self, row: Row, field: FieldName, parse: Callable[[str], ValueT]) -> ValueT:
        value = self.read_optional(row, field, parse)
        if value is None:
            raise InvalidRecordError(self.get_column_name(field), "is missing")
        return value
