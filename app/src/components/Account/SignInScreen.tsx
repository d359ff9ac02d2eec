import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useCurrentUser } from '../../providers/session';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import type { SignInReason } from './signInReasons';

export function SignInScreen({ route }: StaticScreenProps<{ reason: SignInReason }>): ReactElement {
    const navigation = useNavigation();
    const expiredUser = useCurrentUser();
    const [email, setEmail] = useState(expiredUser?.email ?? '');
    const [isCodeSent, setIsCodeSent] = useState(false);

    return isCodeSent ? (
        <CodeStep
            email={email.trim()}
            onChangeEmail={() => setIsCodeSent(false)}
            onSignedIn={navigation.goBack}
        />
    ) : (
        <EmailStep
            reason={route.params.reason}
            email={email}
            onChangeEmail={setEmail}
            onCodeSent={() => setIsCodeSent(true)}
        />
    );
}
