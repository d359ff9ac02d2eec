export const RADIUS_OPTIONS_KM = [5, 10, 25, 50, 100, 250];

/** Returns the next radius to offer when `radiusKm` finds nothing, or undefined at the widest. */
export function getWiderRadiusKm(radiusKm: number): number | undefined {
    return RADIUS_OPTIONS_KM.find((option) => option > radiusKm);
}
