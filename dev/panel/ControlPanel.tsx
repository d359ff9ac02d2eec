import type { Services } from '@tuvalle/app/src/services/services';
import type { CSSProperties, ReactElement } from 'react';

import type { StandIn } from '../standIns/standIn';

const PANEL_STYLE: CSSProperties = {
    position: 'fixed',
    top: '40%',
    left: 0,
    maxHeight: '55%',
    overflowY: 'auto',
    padding: 8,
    borderRadius: '0 8px 8px 0',
    background: '#FDF0D9',
    font: '13px sans-serif',
};

interface ControlPanelProps {
    services: Services;
    standIns: Record<string, StandIn<unknown>>;
}

export function ControlPanel({ services, standIns }: ControlPanelProps): ReactElement {
    return (
        <details style={PANEL_STYLE}>
            <summary>Phone</summary>
            <div style={{ display: 'grid', gap: 8, paddingTop: 8 }}>
                {Object.entries(standIns).map(([name, { Controls }]) => (
                    <Controls key={name} services={services} />
                ))}
            </div>
        </details>
    );
}
