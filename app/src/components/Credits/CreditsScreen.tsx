import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../api/types';
import { useFormatters } from '../../providers/formatters';
import { useGuestServices } from '../../providers/services';
import { useDataset } from '../../providers/useDataset';
import { useErrorToast } from '../../providers/useErrorToast';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { SectionTitle } from '../ui/SectionTitle';

const LINKED_CREDITS = [
    { name: 'mapbox', url: 'https://www.mapbox.com/about/maps/' },
    { name: 'openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
    { name: 'placeNames', url: 'https://creativecommons.org/licenses/by/4.0/' },
] as const;

// LIPAS prescribes the wording of its credit in each language.
const TRANSLATED_PROVIDERS = ['lipas', 'sample', 'openstreetmap'] as const;

function ProviderRow({ provider }: { provider: Schemas['DatasetProvider'] }): ReactElement {
    const { t } = useTranslation('account');
    const { formatDate } = useFormatters();
    const knownName = TRANSLATED_PROVIDERS.find((name) => name === provider.name);
    return (
        <ListRow
            title={
                knownName ? t(`credits.providers.${knownName}`) : (provider.credit ?? provider.name)
            }
            subtitle={t('credits.retrieved', { date: formatDate(provider.importedAt) })}
        />
    );
}

/** Where the map's data comes from. It needs no account, so the web map mounts it too. */
export function CreditsScreen(): ReactElement {
    const { openUrl } = useGuestServices();
    const { t } = useTranslation('account');
    const showError = useErrorToast();
    const providers = useDataset()?.providers ?? [];
    return (
        <Screen title={t('credits.title')}>
            <Notice
                tone="warning"
                icon="home-alert"
                title={t('credits.gaps.title')}
                message={t('credits.gaps.message')}
            />
            <SectionTitle>{t('credits.records')}</SectionTitle>
            <Card style={styles.rows}>
                {providers.map((provider) => (
                    <ProviderRow key={provider.name} provider={provider} />
                ))}
                {providers.length === 0 && <ListRow title={t('credits.notLoaded')} />}
            </Card>
            <SectionTitle>{t('credits.baseMap')}</SectionTitle>
            <Card style={styles.rows}>
                {LINKED_CREDITS.map(({ name, url }) => (
                    <ListRow
                        key={name}
                        role="link"
                        title={t(`credits.${name}.title`)}
                        subtitle={t(`credits.${name}.subtitle`)}
                        trailing={<Icon name="open-in-new" size={20} color="secondaryText" />}
                        onPress={() => openUrl(url).catch(showError)}
                    />
                ))}
            </Card>
        </Screen>
    );
}

const styles = StyleSheet.create({ rows: { paddingVertical: 8, gap: 4 } });
