import type { ReactElement } from 'react';

import { Text } from './Text';

export function SectionTitle({ children }: { children: string }): ReactElement {
    return (
        <Text role="heading" variant="heading" color="heading">
            {children}
        </Text>
    );
}
