import { buildDirections, buildStep } from '../../../test/fakes/directions';
import type { Language } from '../../domain/language';
import { createI18n } from '../../i18n/i18n';
import type { DirectionsStep } from '../../services/directions/directionsService';
import { describeStep } from './stepText';

function describeIn(
    language: Language,
    step: Partial<DirectionsStep>,
    roadEnd = buildDirections().roadEnd,
) {
    const t = createI18n(language).getFixedT<['directions', 'common']>(null, [
        'directions',
        'common',
    ]);
    return describeStep(t, buildStep(step), roadEnd);
}

test.each([
    ['en', 'At the roundabout, take exit 2'],
    ['fi', 'Poistu liikenneympyrän 2. liittymästä'],
    ['sv', 'Ta avfart 2 i rondellen'],
] as const)('words a roundabout exit in %s', (language, expected) => {
    expect(describeIn(language, { maneuver: 'roundabout', exitNumber: 2 }).instruction).toBe(
        expected,
    );
});

test('gives the compass direction of the departure', () => {
    expect(describeIn('fi', { bearing: 310 }).instruction).toBe('Lähde luoteeseen');
});

test.each([
    [{ roadName: 'Karttulantie', roadNumber: '551' }, 'Karttulantie (551)'],
    [{ roadNumber: '551' }, 'Road 551'],
    [{ roadClass: 'forest_road' }, 'Forest road'],
] as const)('labels the road %j', (step, expected) => {
    expect(describeIn('en', step).road).toBe(expected);
});

test('names the parking area at the end', () => {
    const roadEnd = { kind: 'parking', parkingName: 'Puijon P-alue', lat: 63, lon: 28 } as const;

    expect(describeIn('en', { maneuver: 'arrive' }, roadEnd)).toEqual({
        instruction: 'Leave the car in the car park',
        road: 'Puijon P-alue',
    });
});
