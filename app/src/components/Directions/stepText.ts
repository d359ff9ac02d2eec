import type { TFunction } from 'i18next';

import { getCompassPoint } from '../../domain/geometry';
import type { Directions, DirectionsStep } from '../../services/directions/directionsService';

type Translate = TFunction<['directions', 'common']>;

/** The road goes on a line of its own, because Finnish would have to inflect its name. */
export interface StepText {
    instruction: string;
    road: string;
}

export function describeStep(
    t: Translate,
    step: DirectionsStep,
    roadEnd: Directions['roadEnd'],
): StepText {
    if (step.maneuver === 'arrive') {
        return {
            instruction: t(`roadEnd.${roadEnd.kind}`),
            road: roadEnd.parkingName ?? describeRoad(t, step),
        };
    }
    const instruction =
        step.exitNumber === null
            ? t(`maneuver.${step.maneuver}`, {
                  toward: t(`common:compassToward.${getCompassPoint(step.bearing)}`),
              })
            : t('roundaboutExit', { exitNumber: step.exitNumber });
    return { instruction, road: describeRoad(t, step) };
}

function describeRoad(t: Translate, { roadName, roadNumber, roadClass }: DirectionsStep): string {
    if (roadNumber === null) {
        return roadName ?? t(`unnamedRoad.${roadClass}`);
    }
    return roadName === null ? t('numberedRoad', { roadNumber }) : `${roadName} (${roadNumber})`;
}
