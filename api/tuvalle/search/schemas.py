from typing import Annotated

from pydantic import Field

from tuvalle.places.enums import Attribute, Category
from tuvalle.routes.enums import RouteType
from tuvalle.schemas import STORABLE_TEXT, ApiModel
from tuvalle.search.enums import LocationKind, SearchLanguage

DEFAULT_RADIUS_KM = 25
MAX_TEXT_LENGTH = 300

SearchText = Annotated[str, Field(max_length=MAX_TEXT_LENGTH), STORABLE_TEXT]


class GeocodeQuery(ApiModel):
    q: SearchText = Field(description="A name, the start of one, or an inflected form.")
    language: SearchLanguage = SearchLanguage.FINNISH
    limit: int = Field(default=8, ge=1, le=50)


class NamedLocation(ApiModel):
    name: str
    kind: LocationKind
    municipality_name: str | None = Field(description="Null for a municipality or a region.")
    region: str | None
    lat: float
    lon: float
    radius_km: float = Field(description="The radius to search around it.")


class ParseRequest(ApiModel):
    text: SearchText
    language: SearchLanguage = Field(
        default=SearchLanguage.FINNISH,
        description="The language of the names in the response. `text` may be in any of them.",
    )


class ParsedFilters(ApiModel):
    categories: list[Category]
    route_types: list[RouteType]
    attributes: list[Attribute]
    near: NamedLocation | None
    near_user_location: bool
    radius_km: float = Field(description="Also applies to `nearUserLocation`.")


class ParseResult(ApiModel):
    filters: ParsedFilters
    keywords: str | None = Field(description="The words that name a place or a route, for `q`.")
    unknown_words: list[str]
    location_candidates: list[NamedLocation] = Field(
        description="The locations of an ambiguous name, or guesses at `unresolvedLocation`."
    )
    unresolved_location: str | None = Field(description='The X of a "near X" that is not found.')
