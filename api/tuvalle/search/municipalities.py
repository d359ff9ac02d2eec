"""The municipalities and regions that ship with the package."""

import csv
from functools import cache
from pathlib import Path

DATA_DIRECTORY = Path(__file__).parent / "data"


@cache
def read_bundled_table(file_name: str) -> list[dict[str, str]]:
    with (DATA_DIRECTORY / file_name).open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


@cache
def load_municipality_names() -> dict[int, str]:
    """Return the Finnish name of each Statistics Finland municipality code."""
    return {int(row["code"]): row["name"] for row in read_bundled_table("municipalities.csv")}


@cache
def load_region_codes() -> dict[str, int]:
    """Return the region code of each municipality, by its Finnish name."""
    rows = read_bundled_table("municipalities.csv")
    return {row["name"]: int(row["region_code"]) for row in rows}


@cache
def load_regions() -> dict[int, dict[str, str]]:
    """Return the row of each region code. The name in a language is under its language code."""
    return {int(row["code"]): row for row in read_bundled_table("regions.csv")}
