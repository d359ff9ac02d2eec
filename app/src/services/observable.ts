export type Unsubscribe = () => void;

/** A value that services change outside React. Components read it with `useObservable`. */
export interface Observable<Value> {
    getValue: () => Value;
    subscribe: (listener: (value: Value) => void) => Unsubscribe;
}

export interface MutableObservable<Value> extends Observable<Value> {
    setValue: (value: Value) => void;
}

export function createObservable<Value>(initialValue: Value): MutableObservable<Value> {
    let currentValue = initialValue;
    const listeners = new Set<(value: Value) => void>();
    return {
        getValue: () => currentValue,
        setValue: (value) => {
            if (!Object.is(value, currentValue)) {
                currentValue = value;
                [...listeners].forEach((listener) => listener(value));
            }
        },
        subscribe: (listener) => {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}
