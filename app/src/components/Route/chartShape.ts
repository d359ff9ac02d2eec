import type { RouteDetail } from '../../api/types';
import { type ElevationProfile, splitProfile } from '../../domain/route/elevationProfile';
import { buildMainLine } from '../../domain/route/routeLine';

export const CHART_HEIGHT = 76;
const TOP_MARGIN = 8;
const BOTTOM_MARGIN = 14;
/** A smaller range would draw a flat route as mountains. */
const MIN_ELEVATION_RANGE_M = 30;

export interface ChartShape {
    lowestM: number;
    highestM: number;
    linePath: string;
    areaPath: string;
    getX: (alongM: number) => number;
    getY: (elevationM: number) => number;
}

export function buildChartShape(
    route: RouteDetail,
    profile: ElevationProfile,
    width: number,
): ChartShape {
    const elevations = profile.map(([, elevationM]) => elevationM);
    const [lowestM, highestM] = [Math.min(...elevations), Math.max(...elevations)];
    const pointsPerMetre =
        (CHART_HEIGHT - TOP_MARGIN - BOTTOM_MARGIN) /
        Math.max(MIN_ELEVATION_RANGE_M, highestM - lowestM);
    const getX = (alongM: number): number => (alongM / Math.max(1, route.lengthM)) * width;
    const getY = (elevationM: number): number =>
        CHART_HEIGHT - BOTTOM_MARGIN - (elevationM - lowestM) * pointsPerMetre;

    const { distancesM, isPartEnd } = buildMainLine(route);
    const boundariesM = distancesM.filter((_, index) => isPartEnd[index]).slice(0, -1);
    const parts = splitProfile(profile, boundariesM).map((points) => {
        const line = `M${points.map(([alongM, elevationM]) => `${getX(alongM).toFixed(1)} ${getY(elevationM).toFixed(1)}`).join('L')}`;
        return { line, area: `${line}V${CHART_HEIGHT}H${getX(points[0][0]).toFixed(1)}Z` };
    });
    return {
        lowestM,
        highestM,
        linePath: parts.map(({ line }) => line).join(''),
        areaPath: parts.map(({ area }) => area).join(''),
        getX,
        getY,
    };
}
