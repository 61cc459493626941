import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, Notice, Scroll, Text } from '@/components/common';
import { useRequestCode, useSignIn } from '@/hooks/useAccount';
import { useErrorText } from '@/hooks/useErrorText';

const CODE_LENGTH = 8;

export function CodeStep({ email }: { email: string }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const signIn = useSignIn(email);
  const resend = useRequestCode();
  const [code, setCode] = useState('');
  const error = signIn.error ?? resend.error;

  function type(text: string) {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) signIn.mutate(digits);
  }

  function sendAgain() {
    setCode('');
    signIn.reset();
    resend.mutate(email);
  }

  return (
    <Scroll>
      <Text tone="muted">{t('auth.codePrompt', { email })}</Text>
      <Field
        autoFocus
        label={t('auth.code')}
        value={code}
        isInvalid={signIn.isError}
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={type}
      />
      {error ? (
        <Notice tone="loss" message={errorText(error)} />
      ) : (
        resend.isSuccess && <Notice tone="gain" message={t('auth.resent')} />
      )}
      <Button
        label={t('auth.continue')}
        isBusy={signIn.isPending}
        isDisabled={code.length < CODE_LENGTH}
        onPress={() => signIn.mutate(code)}
      />
      <Button look="plain" label={t('auth.resend')} isBusy={resend.isPending} onPress={sendAgain} />
    </Scroll>
  );
}
