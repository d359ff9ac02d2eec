import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RouteDetail } from '../../api/types';
import { getMainParts } from '../../domain/route/routeLine';
import type { MutableObservable } from '../../services/observable';
import { SourceLine } from '../Record/SourceLine';
import { Notice } from '../ui/Notice';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';
import { RouteFacts } from './RouteFacts';
import { RouteMetrics } from './RouteMetrics';
import { RoutePlaces } from './RoutePlaces';

interface RouteContentProps {
    route: RouteDetail;
    cursorM: MutableObservable<number | null>;
}

export function RouteContent({ route, cursorM }: RouteContentProps): ReactElement {
    const { t } = useTranslation(['route', 'common']);
    const summary = [
        t(`common:routeType.${route.type}`),
        t(`topology.${route.topology}`),
        route.lit && t('lit.yes'),
        route.municipalityName,
    ];
    return (
        <>
            <View style={styles.header}>
                <Text role="heading" variant="title">
                    {route.name}
                </Text>
                <Text variant="caption" color="secondaryText">
                    {summary.filter(Boolean).join(' · ')}
                </Text>
            </View>
            {!route.isVisible && (
                <Notice tone="danger" icon="map-marker-off" title={t('common:removed')} />
            )}
            {route.temporarilyClosed && (
                <Notice
                    tone="danger"
                    icon="cancel"
                    title={t('common:closed')}
                    message={t('closedMessage')}
                />
            )}
            <RouteMetrics route={route} cursorM={cursorM} />
            {route.topology === 'network' && (
                <Notice tone="positive" icon="source-branch" message={t('networkMessage')} />
            )}
            {route.topology === 'sections' && (
                <Notice
                    tone="warning"
                    icon="vector-polyline"
                    message={t('sectionsMessage', { count: getMainParts(route).length })}
                />
            )}
            {!!route.branchCount && (
                <Notice tone="positive" icon="source-branch" message={t('branchesMessage')} />
            )}
            <SectionTitle>{t('alongRoute')}</SectionTitle>
            <RoutePlaces route={route} />
            <SectionTitle>{t('about')}</SectionTitle>
            <RouteFacts route={route} />
            <SourceLine record={route} />
        </>
    );
}

const styles = StyleSheet.create({ header: { gap: 2 } });
