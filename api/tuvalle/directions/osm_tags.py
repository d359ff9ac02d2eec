"""What OpenStreetMap's tags mean for a passenger car."""

import math
import re
from collections.abc import Mapping

from tuvalle.directions.roads import Road, RoadClass

Tags = Mapping[str, str]

# The class of each `highway` value, and its usual travel speed in km/h.
HIGHWAYS = {
    "motorway": (RoadClass.MOTORWAY, 108),
    "trunk": (RoadClass.MAIN_ROAD, 86),
    "primary": (RoadClass.MAIN_ROAD, 80),
    "secondary": (RoadClass.REGIONAL_ROAD, 70),
    "tertiary": (RoadClass.CONNECTING_ROAD, 56),
    "motorway_link": (RoadClass.RAMP, 55),
    "trunk_link": (RoadClass.RAMP, 45),
    "primary_link": (RoadClass.RAMP, 40),
    "secondary_link": (RoadClass.RAMP, 35),
    "tertiary_link": (RoadClass.RAMP, 30),
    "unclassified": (RoadClass.LOCAL_ROAD, 40),
    "road": (RoadClass.LOCAL_ROAD, 30),
    "residential": (RoadClass.LOCAL_ROAD, 28),
    "living_street": (RoadClass.LOCAL_ROAD, 12),
    "track": (RoadClass.FOREST_ROAD, 20),
    "service": (RoadClass.SERVICE_ROAD, 15),
}
MAX_SPEEDS_KMH_BY_TAG = {
    "surface": {
        **dict.fromkeys(("compacted", "fine_gravel", "gravel", "unpaved"), 50),
        **dict.fromkeys(("cobblestone", "pebblestone", "sett"), 25),
        **dict.fromkeys(("dirt", "earth", "ground", "sand"), 15),
        **dict.fromkeys(("grass", "mud"), 6),
    },
    "tracktype": {"grade3": 15, "grade4": 10, "grade5": 5},
}
SPEED_LIMIT_FACTOR = 0.9
ROUNDABOUT_SPEED_KMH = 22
# Slow enough that through traffic avoids a road that is open only to its own destinations.
DESTINATION_ONLY_SPEED_KMH = 10
FERRY_SPEED_KMH = 15
FERRY_WAIT_S = 600

# The most specific key that is present decides.
ACCESS_KEYS = ("motorcar", "motor_vehicle", "vehicle", "access")
DENIED_ACCESS = {
    *("no", "private", "permit", "restricted", "official", "military", "emergency"),
    *("agricultural", "forestry", "delivery", "psv", "bus"),
}
IMPASSABLE_VALUES_BY_TAG = {
    "winter_road": {"yes"},
    "ice_road": {"yes"},
    "seasonal": {"winter"},
    "surface": {"ice", "snow"},
    "smoothness": {"very_horrible", "impassable"},
    "service": {"emergency_access"},
    "oneway": {"reversible"},
    "area": {"yes"},
}
PASSABLE_BARRIERS = {
    *("no", "entrance", "cattle_grid", "toll_booth", "border_control"),
    *("height_restrictor", "sally_port", "arch", "kerb"),
}
GATES = {"gate", "lift_gate", "swing_gate", "sliding_gate"}
DURATION_PATTERN = re.compile(r"(?:(\d{1,3}):)?(\d{1,4})(?::\d\d)?", re.ASCII)
SPEED_LIMIT_PATTERN = re.compile(r"[1-9]\d{0,2}", re.ASCII)


def get_car_access(tags: Tags) -> str | None:
    return next((tags[key] for key in ACCESS_KEYS if key in tags), None)


def is_access_denied(tags: Tags) -> bool:
    access = get_car_access(tags)
    return access is not None and DENIED_ACCESS.issuperset(access.split(";"))


def is_barrier_passable(tags: Tags) -> bool:
    if is_access_denied(tags) or tags.get("locked") == "yes":
        return False
    return tags["barrier"] in PASSABLE_BARRIERS or get_car_access(tags) is not None


def is_untagged_gate(tags: Tags) -> bool:
    """Whether this is a gate with nothing to tell whether it is locked."""
    return tags["barrier"] in GATES and get_car_access(tags) is None and tags.get("locked") != "yes"


def parse_road(tags: Tags) -> Road | None:
    """Return None for a way that a car cannot use in summer."""
    if is_access_denied(tags) or any(
        tags.get(key) in values for key, values in IMPASSABLE_VALUES_BY_TAG.items()
    ):
        return None
    if tags.get("route") == "ferry":
        return parse_ferry(tags)
    if tags.get("highway") not in HIGHWAYS:
        return None

    is_roundabout = tags.get("junction") in ("roundabout", "circular")
    is_oneway_implied = is_roundabout or tags["highway"] == "motorway"
    oneway = tags.get("oneway", "yes" if is_oneway_implied else "no")
    return Road(
        road_class=HIGHWAYS[tags["highway"]][0],
        speed_kmh=estimate_speed_kmh(tags, is_roundabout),
        name=tags.get("name"),
        number=tags.get("ref", "").split(";")[0] or None,
        allows_forward=oneway != "-1",
        allows_backward=oneway not in ("yes", "true", "1"),
        is_roundabout=is_roundabout,
    )


def estimate_speed_kmh(tags: Tags, is_roundabout: bool) -> float:
    speeds: list[float] = [HIGHWAYS[tags["highway"]][1]]
    for key, max_speeds in MAX_SPEEDS_KMH_BY_TAG.items():
        if tags.get(key) in max_speeds:
            speeds.append(max_speeds[tags[key]])
    if SPEED_LIMIT_PATTERN.fullmatch(tags.get("maxspeed", "")):
        speeds.append(int(tags["maxspeed"]) * SPEED_LIMIT_FACTOR)
    if is_roundabout:
        speeds.append(ROUNDABOUT_SPEED_KMH)
    if get_car_access(tags) in ("destination", "customers"):
        speeds.append(DESTINATION_ONLY_SPEED_KMH)
    return min(speeds)


def parse_ferry(tags: Tags) -> Road | None:
    names_cars = get_car_access(tags) is not None or tags.get("ferry") in HIGHWAYS
    names_passengers = "foot" in tags or "bicycle" in tags or tags.get("ferry") == "footway"
    if names_passengers and not names_cars:
        return None
    duration = DURATION_PATTERN.fullmatch(tags.get("duration", ""))
    if duration is None:
        return Road(RoadClass.FERRY, FERRY_SPEED_KMH, tags.get("name"), delay_s=FERRY_WAIT_S)
    crossing_s = int(duration[1] or 0) * 3600 + int(duration[2]) * 60
    return Road(RoadClass.FERRY, math.inf, tags.get("name"), delay_s=FERRY_WAIT_S + crossing_s)
