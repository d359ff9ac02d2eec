import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles } from '../../theme/theme';
import { RADIUS } from '../../theme/tokens';

export function Card({ style, ...props }: ViewProps): ReactElement {
    return <View style={[useStyles().card, style]} {...props} />;
}

const useStyles = createStyles((colors) => ({
    card: { backgroundColor: colors.card, borderRadius: RADIUS, padding: 16, gap: 12 },
}));
