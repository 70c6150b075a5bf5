import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CodeStep from '@/components/auth/CodeStep';
import EmailStep from '@/components/auth/EmailStep';
import Screen from '@/components/ui/Screen';
import { useSession } from '@/stores/session';

export default function SignInScreen() {
  const { t } = useTranslation();
  const lastEmail = useSession((session) => session.email);
  const [{ email, isSent }, setStep] = useState({ email: lastEmail ?? '', isSent: false });

  return (
    <Screen title={t('auth:signIn')} surface="white">
      {isSent ? (
        <CodeStep email={email} onChangeEmail={() => setStep({ email, isSent: false })} />
      ) : (
        <EmailStep email={email} onSent={(sentTo) => setStep({ email: sentTo, isSent: true })} />
      )}
    </Screen>
  );
}
