import { findInterval } from './routeLine';

/** Pairs of distance along the route and elevation, in metres, by ascending distance. */
export type ElevationProfile = number[][];

export function getElevationAt(profile: ElevationProfile, alongM: number): number {
    const index = findInterval(
        profile.map(([distanceM]) => distanceM),
        alongM,
    );
    const [[startM, startElevation], [endM, endElevation]] = profile.slice(index, index + 2);
    const fraction = endM > startM ? (alongM - startM) / (endM - startM) : 0;
    return startElevation + (endElevation - startElevation) * Math.max(0, Math.min(1, fraction));
}

/** Splits `profile` at each of `boundariesM`, so that no slope is drawn across a gap. */
export function splitProfile(profile: ElevationProfile, boundariesM: number[]): ElevationProfile[] {
    // The server and the app place a boundary within a metre or so of each other.
    const marginM = 2;
    return [-Infinity, ...boundariesM]
        .map((startM, index) =>
            profile.filter(
                ([distanceM]) =>
                    distanceM > startM + marginM &&
                    distanceM < (boundariesM[index] ?? Infinity) - marginM,
            ),
        )
        .filter((points) => points.length > 1);
}
