"""Reads CSV files and workbooks, in which a title and empty rows may precede the header."""

import csv
import io
import re
from collections.abc import Iterator, Sequence
from itertools import islice
from pathlib import Path

import pyogrio

from tuvalle.importers.errors import ImportFailedError
from tuvalle.importers.files.layers import (
    Layer,
    ReadOptions,
    Row,
    build_encoding_error,
    format_cell,
    translate_gdal_errors,
)
from tuvalle.importers.files.mapping import FieldMapping

DELIMITERS = ";,\t|"
MAX_HEADER_ROW = 50
# A cell may hold a route's whole line as WKT.
MAX_CELL_LENGTH = 20_000_000
# What the "surrogateescape" error handler makes of a byte that it cannot decode.
UNDECODED_BYTE = re.compile("[\udc80-\udcff]")
# Every row as text. GDAL applies the equivalent open options to the first sheet only.
WORKBOOK_OPTIONS = {
    "OGR_XLSX_HEADERS": "DISABLE",
    "OGR_XLSX_FIELD_TYPES": "STRING",
    "OGR_ODS_HEADERS": "DISABLE",
    "OGR_ODS_FIELD_TYPES": "STRING",
}

TableRows = Sequence[Sequence[str]]


def find_header_index(rows: TableRows, mapping: FieldMapping) -> int | None:
    for index, cells in enumerate(rows[:MAX_HEADER_ROW]):
        columns = mapping.find_columns(cells)
        if "geometry" in columns or {"lat", "lon"} <= columns.keys():
            return index
    return None


def build_header_error(path: Path) -> ImportFailedError:
    return ImportFailedError(
        f"{path.name} has no header with the columns 'lat' and 'lon', or 'wkt', in its first "
        f"{MAX_HEADER_ROW} rows. If they have other names, pass --mapping"
    )


def build_layer(table_rows: TableRows, header_index: int, prefix: str = "") -> Layer:
    header = [cell.strip() for cell in table_rows[header_index]]
    rows = []
    for number, raw_cells in enumerate(table_rows[header_index + 1 :], start=header_index + 2):
        cells = [cell.strip() for cell in raw_cells] + [""] * (len(header) - len(raw_cells))
        if any(cells) and cells != header:
            rows.append(Row(f"{prefix}row {number}", cells, None))
    return Layer(header, rows, len(rows))


def read_workbook_layers(
    path: Path, mapping: FieldMapping, options: ReadOptions
) -> Iterator[Layer]:
    """Yield each sheet that has a header. The others hold instructions or lists of choices."""
    sheets = {}
    pyogrio.set_gdal_config_options(WORKBOOK_OPTIONS)
    with translate_gdal_errors(path):
        names = [options.layer_name] if options.layer_name else pyogrio.list_layers(path)[:, 0]
        for name in names:
            *_, columns = pyogrio.raw.read(path, layer=name)
            rows = [[format_cell(cell) for cell in row] for row in zip(*columns, strict=True)]
            if (header_index := find_header_index(rows, mapping)) is not None:
                sheets[name] = rows, header_index
    if not sheets:
        raise build_header_error(path)
    for name, (rows, header_index) in sheets.items():
        yield build_layer(rows, header_index, f"sheet {name!r} " if len(sheets) > 1 else "")


def split_rows(content: str, delimiter: str, is_strict: bool) -> Iterator[list[str]]:
    lines = io.StringIO(content, newline="")
    return csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=is_strict)


def require_decoded_text(layer: Layer, encoding: str) -> None:
    for row in (Row("header", layer.column_names, None), *layer.rows):
        for name, cell in zip(layer.column_names, row.cells, strict=False):
            if UNDECODED_BYTE.search(cell):
                raise build_encoding_error(row.location, name, encoding)


def read_csv_layer(path: Path, mapping: FieldMapping, options: ReadOptions) -> Layer:
    """GDAL takes the delimiter and the column count from the first line, which may be a title."""
    csv.field_size_limit(MAX_CELL_LENGTH)
    encoding = options.encoding or "UTF-8"
    try:
        content = path.read_bytes().decode(encoding, "surrogateescape").removeprefix("\ufeff")
    except UnicodeError as error:
        raise ImportFailedError(f"{path.name} is not valid {encoding}: {error}") from error

    for delimiter in DELIMITERS:
        leading_rows = list(islice(split_rows(content, delimiter, False), MAX_HEADER_ROW))
        if (header_index := find_header_index(leading_rows, mapping)) is not None:
            break
    else:
        if UNDECODED_BYTE.search(content) or "\0" in content:
            raise build_encoding_error("row 1", "header", encoding)
        raise build_header_error(path)

    rows: list[list[str]] = []
    try:
        rows.extend(split_rows(content, delimiter, True))
    except csv.Error as error:
        raise ImportFailedError(f"row {len(rows) + 1} has an unbalanced quote: {error}") from error
    if not content.endswith(("\n", "\r")) and len(rows[-1]) < len(rows[header_index]):
        raise ImportFailedError(f"{path.name} is truncated: it ends inside row {len(rows)}")
    layer = build_layer(rows, header_index)
    if UNDECODED_BYTE.search(content):
        require_decoded_text(layer, encoding)
    return layer
