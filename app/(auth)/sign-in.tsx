import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeStep } from '@/components/auth/CodeStep';
import { EmailStep } from '@/components/auth/EmailStep';
import { Welcome } from '@/components/auth/Welcome';
import { Screen } from '@/components/common';
import { useBackButton } from '@/hooks/useBackButton';

export default function SignInRoute() {
  const { t } = useTranslation();
  const [step, setStep] = useState<'welcome' | 'email' | 'code'>('welcome');
  const [email, setEmail] = useState('');
  const stepBack = () => setStep(step === 'code' ? 'email' : 'welcome');
  useBackButton(step === 'welcome' ? null : stepBack);

  function askForCode(sentTo: string) {
    setEmail(sentTo);
    setStep('code');
  }

  if (step === 'welcome') return <Welcome onStart={() => setStep('email')} />;
  return (
    <Screen title={t('auth.signIn')} exit="back" onExit={stepBack}>
      {step === 'email' ? <EmailStep initial={email} onSent={askForCode} /> : <CodeStep email={email} />}
    </Screen>
  );
}
