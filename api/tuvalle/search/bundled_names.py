"""Loads the locations in `data/` into the database."""

from collections.abc import Iterator

from sqlalchemy import Connection

from tuvalle.search.enums import LocationKind
from tuvalle.search.inflection import Case, generate_name_forms
from tuvalle.search.municipalities import load_regions, read_bundled_table
from tuvalle.search.storage import LocationRecord, replace_locations
from tuvalle.search.text import fold_text

# What people type for the official names that hold an abbreviation.
MUNICIPALITY_OTHER_NAMES = {
    "Kaarina": ["Sankt Karins"],
    "Koski Tl": ["Koski"],
    "Mikkeli": ["Sankt Michel"],
}


def build_park_titles(names: list[str]) -> Iterator[str]:
    """Yield the full titles of a national park, such as "nuuksion kansallispuisto"."""
    for name in filter(None, map(fold_text, names)):
        yield f"{name} national park"
        yield f"{name} nationalpark"
        for form, case in generate_name_forms(name).items():
            if case is Case.GENITIVE:
                yield f"{form} {'nationalpark' if form.endswith('s') else 'kansallispuisto'}"


def read_bundled_locations() -> Iterator[LocationRecord]:
    for row in read_bundled_table("municipalities.csv"):
        yield LocationRecord(
            LocationKind.MUNICIPALITY,
            row["name"],
            float(row["lat"]),
            float(row["lon"]),
            swedish_name=row["swedish_name"] or None,
            other_names=MUNICIPALITY_OTHER_NAMES.get(row["name"], ()),
            region_code=int(row["region_code"]),
        )
    for row in read_bundled_table("landmarks.csv"):
        kind = LocationKind(row["kind"])
        other_names = row["other_names"].split(";")
        if kind is LocationKind.NATIONAL_PARK:
            other_names += list(build_park_titles([row["name"], row["swedish_name"], *other_names]))
        yield LocationRecord(
            kind,
            row["name"],
            float(row["lat"]),
            float(row["lon"]),
            swedish_name=row["swedish_name"] or None,
            other_names=other_names,
            municipality_name=row["municipality_name"],
        )
    for code, row in load_regions().items():
        yield LocationRecord(
            LocationKind.REGION,
            row["fi"],
            float(row["lat"]),
            float(row["lon"]),
            swedish_name=row["sv"],
            other_names=[row["en"]],
            region_code=code,
        )


def load_bundled_names(connection: Connection) -> None:
    """Load the place names that ship with the package, replacing those of an earlier version."""
    replace_locations(connection, list(read_bundled_locations()), is_bundled=True)
