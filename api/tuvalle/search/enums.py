from enum import StrEnum


class LocationKind(StrEnum):
    """In order of precedence, for names that several locations share."""

    MUNICIPALITY = "municipality"
    NATIONAL_PARK = "national_park"
    FELL = "fell"
    REGION = "region"
    AREA = "area"
    VILLAGE = "village"
    LAKE = "lake"
    ISLAND = "island"
    OTHER = "other"


class SearchLanguage(StrEnum):
    FINNISH = "fi"
    SWEDISH = "sv"
    ENGLISH = "en"
