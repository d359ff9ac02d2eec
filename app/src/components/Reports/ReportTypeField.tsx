import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PlaceDetail } from '../../api/types';
import type { ReportDraft } from '../../domain/submissions';
import { Card } from '../ui/Card';
import { CategoryBadge } from '../ui/CategoryBadge';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

const TYPES = ['wrong_info', 'closed', 'missing_place'] as const;

interface ReportTypeFieldProps {
    place: PlaceDetail | undefined;
    value: ReportDraft['type'];
    onChange: (type: ReportDraft['type']) => void;
}

export function ReportTypeField({ place, value, onChange }: ReportTypeFieldProps): ReactElement {
    const { t } = useTranslation('reports');
    return (
        <Card style={styles.card}>
            {place && (
                <>
                    <ListRow
                        title={place.name}
                        subtitle={place.municipalityName ?? undefined}
                        leading={<CategoryBadge category={place.category} size={40} />}
                    />
                    <Divider />
                </>
            )}
            <View role="radiogroup" aria-label={t('question')}>
                {TYPES.map((type) => (
                    <ListRow
                        key={type}
                        role="radio"
                        aria-label={t(`types.${type}`)}
                        aria-checked={type === value}
                        title={t(`types.${type}`)}
                        leading={
                            <Icon
                                name={type === value ? 'radiobox-marked' : 'radiobox-blank'}
                                color={type === value ? 'positive' : 'outline'}
                            />
                        }
                        onPress={() => onChange(type)}
                    />
                ))}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({ card: { paddingVertical: 8, gap: 4 } });
