import { createObservable, type MutableObservable } from '@tuvalle/app/src/services/observable';
import type { Services } from '@tuvalle/app/src/services/services';
import type { ComponentType } from 'react';

/** Browser replacements for some of a phone's adapters, with their part of the control panel. */
export interface StandIn<Adapters> {
    adapters: Adapters;
    Controls: ComponentType<{ services: Services }>;
}

/** Keeps `observable` in local storage, so that a reload acts like restarting the app. */
export function persistObservable<Value>(
    key: string,
    observable: MutableObservable<Value>,
): MutableObservable<Value> {
    const storedJson = localStorage.getItem(key);
    if (storedJson !== null) {
        observable.setValue(JSON.parse(storedJson));
    }
    observable.subscribe((value) => localStorage.setItem(key, JSON.stringify(value)));
    return observable;
}

export function createPersistentObservable<Value>(
    key: string,
    initialValue: Value,
): MutableObservable<Value> {
    return persistObservable(key, createObservable(initialValue));
}
