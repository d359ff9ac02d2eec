import { useObservable } from '@tuvalle/app/src/providers/services';
import type { MutableObservable } from '@tuvalle/app/src/services/observable';
import type { ReactElement } from 'react';

interface SelectControlProps<Value> {
    label: string;
    options: readonly Value[];
    observable: MutableObservable<Value>;
}

export function SelectControl<Value>({
    label,
    options,
    observable,
}: SelectControlProps<Value>): ReactElement {
    const value = useObservable(observable);
    return (
        <label style={{ display: 'flex', justifyContent: 'space-between', gap: 12 }}>
            {label}
            <select
                value={options.indexOf(value)}
                onChange={(event) => observable.setValue(options[Number(event.target.value)])}
            >
                {options.map((option, index) => (
                    <option key={index} value={index}>
                        {String(option)}
                    </option>
                ))}
            </select>
        </label>
    );
}
