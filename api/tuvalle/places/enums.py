from enum import StrEnum


class Source(StrEnum):
    REGISTRY = "registry"
    PARKS = "parks"
    MUNICIPALITY = "municipality"
    OWNER = "owner"


class Category(StrEnum):
    LEAN_TO = "lean_to"
    KOTA = "kota"
    WILDERNESS_HUT = "wilderness_hut"
    SAUNA = "sauna"
    CAMPFIRE = "campfire"
    SKI_TRACK = "ski_track"
    HIKING_TRAIL = "hiking_trail"
    BEACH = "beach"
    DISC_GOLF = "disc_golf"
    OUTDOOR_GYM = "outdoor_gym"
    CARAVAN_AREA = "caravan_area"
    NATIONAL_PARK = "national_park"
    # Listed along routes and used as an access point, but never shown as a marker.
    PARKING = "parking"


MAP_CATEGORIES = [category for category in Category if category != Category.PARKING]


class AccessType(StrEnum):
    OPEN = "open"
    DAY_USE = "day_use"
    RESERVATION = "reservation"


class Attribute(StrEnum):
    """A yes, no or not known property. The value is its query parameter."""

    FIREWOOD = "firewood"
    OVERNIGHT = "overnight"
    FREE = "free"
    WHEELCHAIR = "wheelchair"
    DOGS_ALLOWED = "dogsAllowed"
    LIT = "lit"
    NEAR_WATER = "nearWater"

    @property
    def column_name(self) -> str:
        return self.name.lower()
