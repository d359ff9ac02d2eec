import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';

import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/theme';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
    name: IconName;
    size?: number;
    color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 24, color = 'heading' }: IconProps): ReactElement {
    return (
        <MaterialCommunityIcons name={name} size={size} color={useColors()[color]} aria-hidden />
    );
}
