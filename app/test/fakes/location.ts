import type { Position } from '../../src/domain/geometry';
import type { Fix, LocationAdapter, Permission } from '../../src/services/location';
import { createObservable, type MutableObservable } from '../../src/services/observable';

export interface FakeLocation extends LocationAdapter {
    permission: MutableObservable<Permission>;
    /** Null means no GPS signal. */
    fix: MutableObservable<Fix | null>;
    heading: MutableObservable<number>;
    emitFix(fix: Position & Partial<Fix>): void;
}

/** A request grants an undetermined permission and leaves a refused one as it is. */
export function createFakeLocation(getTime: () => number): FakeLocation {
    const permission = createObservable<Permission>('undetermined');
    const fix = createObservable<Fix | null>(null);
    const heading = createObservable(0);
    return {
        permission,
        fix,
        heading,
        emitFix: (values) =>
            fix.setValue({ accuracyM: 8, course: null, timestamp: getTime(), ...values }),
        getPermission: async () => permission.getValue(),
        requestPermission: async () => {
            if (permission.getValue() === 'undetermined') {
                permission.setValue('granted');
            }
            return permission.getValue();
        },
        getCurrentFix: async () => {
            const current = fix.getValue();
            if (!current) {
                throw new Error('No location fix');
            }
            return { ...current, timestamp: getTime() };
        },
        watchFixes: (_intervalMs, listener) => {
            const current = fix.getValue();
            if (current) {
                listener({ ...current, timestamp: getTime() });
            }
            return fix.subscribe((next) => next && listener(next));
        },
        watchHeading: (listener) => {
            listener(heading.getValue());
            return heading.subscribe(listener);
        },
    };
}
