import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { PAGE_MARGIN } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** A navigator's `screenLayout`: keeps a crash inside the screen that caused it. */
export function renderScreenBoundary({ children }: PropsWithChildren): ReactElement {
    return <ErrorBoundary FallbackComponent={CrashMessage}>{children}</ErrorBoundary>;
}

function CrashMessage({ resetErrorBoundary }: FallbackProps): ReactElement {
    const navigation = useNavigation();
    const { t } = useTranslation();
    return (
        <SafeAreaView style={styles.screen}>
            <ScrollView contentContainerStyle={styles.content}>
                <EmptyState
                    isFailure
                    icon="alert-circle-outline"
                    title={t('crash.title')}
                    message={t('crash.message')}
                >
                    <Button label={t('retry')} onPress={() => resetErrorBoundary()} />
                    {navigation.canGoBack() && (
                        <Button label={t('back')} variant="card" onPress={navigation.goBack} />
                    )}
                </EmptyState>
            </ScrollView>
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    content: { flexGrow: 1, paddingHorizontal: PAGE_MARGIN },
});
