import type {
    Directions,
    DirectionsService,
    DirectionsStep,
    OriginSuggestion,
} from '../../src/services/directions/directionsService';

const KUOPIO: OriginSuggestion = {
    name: 'Kuopio',
    kind: 'municipality',
    municipalityName: null,
    region: 'Pohjois-Savo',
    lat: 62.8924,
    lon: 27.677,
    radiusKm: 25,
};

export function buildStep(overrides: Partial<DirectionsStep> = {}): DirectionsStep {
    return {
        maneuver: 'depart',
        lat: 62.8924,
        lon: 27.677,
        bearing: 0,
        exitNumber: null,
        roadClass: 'local_road',
        roadName: null,
        roadNumber: null,
        distanceM: 0,
        durationS: 0,
        ...overrides,
    };
}

export function buildDirections(overrides: Partial<Directions> = {}): Directions {
    const roadEnd = { lat: 62.9483, lon: 27.8412 };
    return {
        distanceM: 18_400,
        durationS: 1500,
        geometry: {
            type: 'LineString',
            coordinates: [
                [27.677, 62.8924],
                [roadEnd.lon, roadEnd.lat],
            ],
        },
        steps: [
            buildStep({ roadName: 'Puijonkatu', distanceM: 18_400, durationS: 1500 }),
            buildStep({ maneuver: 'arrive', ...roadEnd }),
        ],
        roadEnd: { kind: 'nearest_road', parkingName: null, ...roadEnd },
        originOffRoadDistanceM: 10,
        offRoadDistanceM: 650,
        offRoadDurationS: 780,
        crossesWater: false,
        isSample: false,
        ...overrides,
    };
}

/** Answers with `buildDirections()` until a test mocks another result. */
export function createFakeDirectionsService(): jest.Mocked<DirectionsService> {
    return {
        getDirections: jest.fn().mockResolvedValue(buildDirections()),
        suggestOrigins: jest.fn().mockResolvedValue([KUOPIO]),
    };
}
