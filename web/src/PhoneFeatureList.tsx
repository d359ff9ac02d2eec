import type { IconName } from '@tuvalle/app/src/components/ui/Icon';
import { ListRow } from '@tuvalle/app/src/components/ui/ListRow';
import { Text } from '@tuvalle/app/src/components/ui/Text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const FEATURES = [
    ['offline', 'cloud-download'],
    ['follow', 'navigation-variant'],
    ['share', 'access-point'],
    ['lists', 'bookmark'],
] as const satisfies [string, IconName][];

/** What the phone app has and the web map does not. */
export function PhoneFeatureList(): ReactElement {
    const { t } = useTranslation('web');
    return (
        <>
            <Text color="secondaryText">{t('appMessage')}</Text>
            <View>
                {FEATURES.map(([name, icon]) => (
                    <ListRow key={name} icon={icon} title={t(`features.${name}`)} />
                ))}
            </View>
        </>
    );
}
