"""Reads the model-labelled sentence tables, and describes a parse result in their notation.

A line is `sentence => labels`. The labels are category and attribute names, `route:TYPE`,
`@Location`, `@me`, `@?` for a location that is not found, `10km` for a radius other than 25, and
`?word` for a word that is not understood. Underscores in a name or a word stand for spaces.
"""

from pathlib import Path

from tuvalle.search.schemas import ParseResult

SENTENCE_DIRECTORY = Path(__file__).parent / "sentences"


def read_sentences(path: Path) -> list[tuple[str, set[str]]]:
    rows = [line.split("=>") for line in path.read_text(encoding="utf-8").splitlines()]
    return [(sentence.strip(), set(labels.split())) for sentence, labels in rows]


def describe_result(result: ParseResult) -> set[str]:
    filters = result.filters
    labels = {*filters.categories, *filters.attributes}
    labels |= {f"route:{route_type}" for route_type in filters.route_types}
    labels |= {f"?{word}" for word in result.unknown_words}
    if filters.near:
        labels.add(f"@{filters.near.name}")
    if filters.near_user_location:
        labels.add("@me")
    if result.unresolved_location:
        labels.add("@?")
    if filters.radius_km != 25:
        labels.add(f"{filters.radius_km:g}km")
    return {label.replace(" ", "_") for label in labels}
