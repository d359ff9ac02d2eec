from enum import StrEnum


class RouteType(StrEnum):
    HIKING = "hiking"
    SKI = "ski"
    BIKE = "bike"


class Topology(StrEnum):
    LINE = "line"
    LOOP = "loop"
    # Several lines in sequence, with gaps between them.
    SECTIONS = "sections"
    NETWORK = "network"
