import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isTransientError } from '../../api/errors';
import { CODE_LENGTH, extractCode } from '../../domain/signInCode';
import { useFormatters } from '../../providers/formatters';
import { useServices } from '../../providers/services';
import { useToast } from '../../providers/toasts';
import { FONTS } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { TextField } from '../ui/TextField';
import { SignInIntro } from './SignInIntro';

const RESEND_DELAY_MS = 30_000;

interface CodeStepProps {
    email: string;
    onChangeEmail: () => void;
    onSignedIn: () => void;
}

/** Reads the clock on each tick, because timers stop while the user is in the mail app. */
function useResendCountdown(): [remainingSeconds: number, restart: () => void] {
    const { getTime } = useServices();
    const [now, setNow] = useState(getTime);
    const [sentAt, setSentAt] = useState(now);
    useEffect(() => {
        const timer = setInterval(() => setNow(getTime()), 1000);
        return () => clearInterval(timer);
    }, [getTime]);
    const remainingMs = Math.max(0, RESEND_DELAY_MS - Math.max(0, now - sentAt));
    return [Math.ceil(remainingMs / 1000), () => setSentAt(getTime())];
}

export function CodeStep({ email, onChangeEmail, onSignedIn }: CodeStepProps): ReactElement {
    const { session, playHaptic } = useServices();
    const { t } = useTranslation('account');
    const { formatError } = useFormatters();
    const showToast = useToast();
    const [code, setCode] = useState('');
    const [problem, setProblem] = useState<Error | 'incomplete' | null>(null);
    const [remainingSeconds, restartCountdown] = useResendCountdown();

    const showError = (cause: Error): void => {
        playHaptic('warning');
        setProblem(cause);
    };
    const signIn = useMutation({
        mutationFn: (enteredCode: string) => session.signIn(email, enteredCode),
        onError: (cause) => {
            showError(cause);
            // A refused code makes room for the next paste. An unsent one stays for Continue.
            if (!isTransientError(cause)) {
                setCode('');
            }
        },
    });
    const resend = useMutation({
        mutationFn: () => session.requestCode(email),
        onError: showError,
        onSuccess: () => {
            setCode('');
            setProblem(null);
            restartCountdown();
            showToast({ message: t('code.resent') });
        },
    });

    function submit(enteredCode: string): void {
        if (enteredCode.length < CODE_LENGTH) {
            setProblem('incomplete');
        } else if (!signIn.isPending) {
            // A callback passed to `mutate` does not fire once the user has left the screen.
            signIn.mutate(enteredCode, { onSuccess: onSignedIn });
        }
    }

    function changeCode(text: string): void {
        const nextCode = extractCode(text);
        setCode(nextCode);
        setProblem(null);
        if (nextCode.length === CODE_LENGTH && nextCode !== code) {
            submit(nextCode);
        }
    }

    return (
        <Screen
            title={t('signIn')}
            footer={
                <Button
                    label={t('code.confirm')}
                    isLoading={signIn.isPending}
                    onPress={() => submit(code)}
                />
            }
        >
            <SignInIntro
                icon="email-fast"
                title={t('code.title')}
                message={t('code.message', { email })}
            />
            <TextField
                label={t('code.label')}
                hint={t('code.hint')}
                error={
                    problem === 'incomplete'
                        ? t('code.incomplete')
                        : problem && formatError(problem)
                }
                value={code}
                onChangeText={changeCode}
                inputMode="numeric"
                autoComplete="one-time-code"
                autoFocus
                style={styles.code}
            />
            <Button
                label={
                    remainingSeconds > 0
                        ? t('code.resendIn', { seconds: remainingSeconds })
                        : t('code.resend')
                }
                variant="card"
                icon="refresh"
                isDisabled={remainingSeconds > 0}
                isLoading={resend.isPending}
                onPress={() => resend.mutate()}
            />
            <Button label={t('code.changeEmail')} variant="text" onPress={onChangeEmail} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    code: { fontFamily: FONTS.bold, fontSize: 28, letterSpacing: 10, textAlign: 'center' },
});
