"""Decides whether a junction needs an instruction, and which."""

from tuvalle.directions.adjacency import Exit
from tuvalle.directions.roads import RoadClass
from tuvalle.directions.schemas import Maneuver
from tuvalle.directions.stretches import Stretch
from tuvalle.directions.traversals import Traversal

# Angles are in degrees from straight ahead, positive to the right.
MIN_SLIGHT_ANGLE = 22
MIN_TURN_ANGLE = 45
MIN_SHARP_ANGLE = 135
# Two roads that leave a junction closer together than this form a fork.
MAX_FORK_ANGLE = 55


def measure_turn(from_bearing: int, to_bearing: int) -> int:
    return (to_bearing - from_bearing + 180) % 360 - 180


def is_same_road(first: Stretch, second: Stretch) -> bool:
    has_same_name = first.name is not None and first.name == second.name
    return has_same_name or (first.number is not None and first.number == second.number)


def is_named(stretch: Stretch) -> bool:
    return stretch.name is not None or stretch.number is not None


def choose_maneuver(
    arrival: Traversal, departure: Traversal, other_exits: list[Exit]
) -> Maneuver | None:
    """Return None where a driver follows the road without thinking."""
    old_class, new_class = arrival.stretch.road_class, departure.stretch.road_class
    if old_class != new_class:
        if new_class == RoadClass.FERRY:
            return Maneuver.BOARD_FERRY
        if old_class == RoadClass.FERRY:
            return Maneuver.LEAVE_FERRY
        if (old_class, new_class) == (RoadClass.RAMP, RoadClass.MOTORWAY):
            return Maneuver.MERGE
        # At the edge of an extract the motorway's continuation is missing from the graph.
        if (old_class, new_class) == (RoadClass.MOTORWAY, RoadClass.RAMP) and not other_exits:
            return Maneuver.RAMP_RIGHT
    if new_class == RoadClass.FERRY:
        return None
    return choose_road_maneuver(arrival, departure, other_exits)


def choose_road_maneuver(
    arrival: Traversal, departure: Traversal, other_exits: list[Exit]
) -> Maneuver | None:
    old_road, new_road = arrival.stretch, departure.stretch
    angle = measure_turn(arrival.end_bearing, departure.start_bearing)
    stays_on_road = is_same_road(old_road, new_road)
    enters_forest = new_road.road_class == RoadClass.FOREST_ROAD != old_road.road_class
    is_new_road = not stays_on_road and (is_named(new_road) or enters_forest)
    enters_ramp = new_road.road_class == RoadClass.RAMP != old_road.road_class
    # A lesser road than the one to take is not mistaken for it, but a ramp must be looked for.
    rival_angles = [
        measure_turn(arrival.end_bearing, other.bearing)
        for other in other_exits
        if enters_ramp or other.rank <= new_road.road_class.rank
    ]

    if abs(angle) >= MIN_TURN_ANGLE:
        is_bend = not rival_angles if stays_on_road else not other_exits and not is_new_road
        return None if is_bend else classify_turn(angle)

    fork_angle = min(rival_angles, key=lambda rival: abs(rival - angle), default=None)
    if fork_angle is not None and abs(fork_angle - angle) < MAX_FORK_ANGLE:
        is_left = angle < fork_angle
        if enters_ramp:
            return Maneuver.RAMP_LEFT if is_left else Maneuver.RAMP_RIGHT
        if not stays_on_road or abs(angle) + MIN_SLIGHT_ANGLE > abs(fork_angle):
            return Maneuver.KEEP_LEFT if is_left else Maneuver.KEEP_RIGHT

    is_unsigned_crossroads = not is_named(new_road) and len(rival_angles) >= 2
    leaves_signed_road = is_named(old_road) and not stays_on_road and bool(rival_angles)
    if is_new_road or is_unsigned_crossroads or leaves_signed_road:
        return classify_turn(angle) if other_exits else Maneuver.CONTINUE
    return None


def classify_turn(angle: int) -> Maneuver:
    for min_angle, left, right in (
        (MIN_SHARP_ANGLE, Maneuver.SHARP_LEFT, Maneuver.SHARP_RIGHT),
        (MIN_TURN_ANGLE, Maneuver.TURN_LEFT, Maneuver.TURN_RIGHT),
        (MIN_SLIGHT_ANGLE, Maneuver.SLIGHT_LEFT, Maneuver.SLIGHT_RIGHT),
    ):
        if abs(angle) >= min_angle:
            return left if angle < 0 else right
    return Maneuver.CONTINUE
