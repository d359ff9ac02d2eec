import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormatters } from '../../providers/formatters';
import { useIsOnline, useServices } from '../../providers/services';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { SignInIntro } from './SignInIntro';
import { SIGN_IN_REASON_ICONS, type SignInReason } from './signInReasons';

// Catches typing slips only. The server decides what an address is.
const emailSchema = z.email({ pattern: /^[^\s@]+@[^\s@]+\.[^\s@]+$/ });

interface EmailStepProps {
    reason: SignInReason;
    email: string;
    onChangeEmail: (email: string) => void;
    onCodeSent: () => void;
}

export function EmailStep({
    reason,
    email,
    onChangeEmail,
    onCodeSent,
}: EmailStepProps): ReactElement {
    const { session } = useServices();
    const { t } = useTranslation('account');
    const { formatError } = useFormatters();
    const isOnline = useIsOnline();
    const [problem, setProblem] = useState<Error | 'invalid' | null>(null);
    const request = useMutation({
        mutationFn: session.requestCode,
        onSuccess: onCodeSent,
        onError: setProblem,
    });

    function submit(): void {
        const { data: address } = emailSchema.safeParse(email.trim());
        setProblem(address ? null : 'invalid');
        if (address && !request.isPending) {
            request.mutate(address);
        }
    }

    return (
        <Screen
            title={t('signIn')}
            footer={
                <Button label={t('email.send')} isLoading={request.isPending} onPress={submit} />
            }
        >
            <SignInIntro
                icon={SIGN_IN_REASON_ICONS[reason]}
                title={t(`reasons.${reason}.title`)}
                message={t(`reasons.${reason}.message`)}
            />
            {!isOnline && (
                <Notice tone="warning" icon="cloud-off-outline" message={t('email.offline')} />
            )}
            <TextField
                label={t('email.label')}
                hint={t('email.hint')}
                error={problem === 'invalid' ? t('email.invalid') : problem && formatError(problem)}
                value={email}
                onChangeText={(text) => {
                    setProblem(null);
                    onChangeEmail(text);
                }}
                onSubmitEditing={submit}
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="send"
            />
            <Text variant="caption" color="secondaryText">
                {t('email.privacy')}
            </Text>
        </Screen>
    );
}
