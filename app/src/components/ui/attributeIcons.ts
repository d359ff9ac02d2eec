import type { Attribute } from '../../domain/categories';
import type { IconName } from './Icon';

export const ATTRIBUTE_ICONS: Record<Attribute, IconName> = {
    firewood: 'fire',
    overnight: 'sleep',
    free: 'currency-eur-off',
    wheelchair: 'wheelchair-accessibility',
    dogsAllowed: 'dog-side',
    lit: 'lightbulb-on-outline',
    nearWater: 'waves',
};
