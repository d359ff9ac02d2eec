import { useState } from 'react';

/** Returns `value` as it was the last time that `isCurrent` held. */
export function useValueWhen<Value>(value: Value, isCurrent: boolean): Value {
    const [heldValue, setHeldValue] = useState(value);
    if (isCurrent && value !== heldValue) {
        setHeldValue(value);
    }
    return isCurrent ? value : heldValue;
}
