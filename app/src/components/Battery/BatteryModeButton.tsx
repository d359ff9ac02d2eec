import type { ReactElement } from 'react';

export function BatteryModeButton(): ReactElement | null {
    return null;
}
