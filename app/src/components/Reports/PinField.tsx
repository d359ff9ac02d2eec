import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatCoordinates, type Position } from '../../domain/geometry';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface PinFieldProps {
    pin: Position | undefined;
    error: string | null;
    onPress: () => void;
}

export function PinField({ pin, error, onPress }: PinFieldProps): ReactElement {
    const { t } = useTranslation('reports');
    const title = t(pin ? 'pin.move' : 'pin.choose');
    return (
        <Card style={styles.card}>
            <ListRow
                aria-label={title}
                title={title}
                subtitle={pin && formatCoordinates(pin)}
                leading={
                    <Icon
                        name={pin ? 'map-marker-check' : 'map-marker-plus'}
                        size={32}
                        color={pin ? 'positive' : 'heading'}
                    />
                }
                trailing={<Icon name="chevron-right" color="secondaryText" />}
                onPress={onPress}
            />
            {error && (
                <Text role="alert" variant="caption" color="danger">
                    {error}
                </Text>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({ card: { paddingVertical: 8, gap: 0 } });
