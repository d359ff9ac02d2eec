"""The parts of LIPAS API v2 responses that are imported. Contact fields are left out."""

from typing import Annotated, Any, Literal

from pydantic import AliasPath, BaseModel, BeforeValidator, ConfigDict, Field

from tuvalle.importers.lipas.text import clean_text, join_paragraphs

ACTIVE_STATUS = "active"
CLOSED_STATUS = "out-of-service-temporarily"
IMPORTED_STATUSES = (ACTIVE_STATUS, CLOSED_STATUS)

Text = Annotated[str, BeforeValidator(clean_text)]
Coordinate = Annotated[list[float], Field(min_length=2, max_length=3)]


class LipasModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=lambda name: name.replace("_", "-"), allow_inf_nan=False
    )


class Pagination(LipasModel):
    current_page: int
    total_items: int
    total_pages: int


class Page(LipasModel):
    # Validated one at a time, so that one invalid record does not fail its page.
    items: list[dict[str, Any]]
    pagination: Pagination


class LocalizedText(LipasModel):
    fi: Text = ""
    se: Text = ""
    en: Text = ""

    def get_text(self) -> str:
        return self.fi or self.se or self.en


class Point(LipasModel):
    type: Literal["Point"]
    coordinates: Coordinate


class LineString(LipasModel):
    type: Literal["LineString"]
    coordinates: list[Coordinate]


class Polygon(LipasModel):
    type: Literal["Polygon"]
    coordinates: list[Annotated[list[Coordinate], Field(min_length=4)]] = Field(min_length=1)


class Feature(LipasModel):
    id: str | int | None = None
    geometry: Point | LineString | Polygon = Field(discriminator="type")


class Described(LipasModel):
    """The free-text fields of an activity and of a sub-route."""

    description_short: LocalizedText = LocalizedText()
    description_long: LocalizedText = LocalizedText()
    arrival: LocalizedText = LocalizedText()
    rules: LocalizedText = LocalizedText()
    accessibility: LocalizedText = LocalizedText()

    def list_paragraphs(self) -> list[str]:
        texts = (
            self.description_short,
            self.description_long,
            self.arrival,
            self.rules,
            self.accessibility,
        )
        return [text.get_text() for text in texts]


class SubRoute(Described):
    id: str
    route_name: LocalizedText = LocalizedText()
    fids: list[str | int] = []


class Activity(Described):
    status: str = ACTIVE_STATUS
    common_rules: list[str] = Field(
        [], validation_alias=AliasPath("rules-structured", "common-rules")
    )
    routes: list[SubRoute] = []


class SiteProperties(LipasModel):
    is_free_use: bool | None = Field(None, alias="free-use?")
    is_parking: bool | None = Field(None, alias="parking-place?")
    # The misspelling is the registry's.
    is_lit: bool | None = Field(None, alias="ligthing?")
    route_length_km: float | None = None
    lit_route_length_km: float | None = Field(None, ge=0, le=5000)


class Site(LipasModel):
    lipas_id: int
    name: Text = Field(min_length=1)
    marketing_name: Text = ""
    status: str
    type_code: int = Field(validation_alias=AliasPath("type", "type-code"))
    comment: Text = ""
    properties: SiteProperties = SiteProperties.model_validate({})
    activities: dict[str, Activity] = {}
    city_code: int | None = Field(None, validation_alias=AliasPath("location", "city", "city-code"))
    features: list[Feature] = Field(
        min_length=1, validation_alias=AliasPath("location", "geometries", "features")
    )

    def get_published_activities(self) -> dict[str, Activity]:
        return {key: item for key, item in self.activities.items() if item.status == ACTIVE_STATUS}

    def build_description(self) -> str | None:
        activities = self.get_published_activities().values()
        paragraphs = (text for activity in activities for text in activity.list_paragraphs())
        return join_paragraphs([self.comment, *paragraphs])


class LocationOfInterest(LipasModel):
    id: str
    status: str
    loi_type: str
    name: LocalizedText = LocalizedText()
    description: LocalizedText = LocalizedText()
    accessibility: LocalizedText = LocalizedText()
    is_accessible: bool | None = Field(None, alias="accessible?")
    features: list[Feature] = Field(
        min_length=1, validation_alias=AliasPath("geometries", "features")
    )

    def build_description(self) -> str | None:
        return join_paragraphs([self.description.get_text(), self.accessibility.get_text()])
