import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { emailSchema } from '@domain/settings';
import { Button, EmailField, FieldError, Notice, Scroll, Text } from '@/components/common';
import { useRequestCode } from '@/hooks/useAccount';
import { useErrorText } from '@/hooks/useErrorText';
import { useIsOnline } from '@/hooks/useRuntime';

export function EmailStep({ initial, onSent }: { initial: string; onSent(email: string): void }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const isOnline = useIsOnline();
  const request = useRequestCode();
  const [typed, setTyped] = useState(initial);
  const [wasTried, setTried] = useState(false);
  const email = emailSchema.safeParse(typed).data;

  function send() {
    setTried(true);
    if (email && !request.isPending) request.mutate(email, { onSuccess: () => onSent(email) });
  }

  return (
    <Scroll>
      <Text tone="muted">{t('auth.emailPrompt')}</Text>
      <EmailField
        autoFocus
        label={t('auth.email')}
        value={typed}
        isInvalid={wasTried && !email}
        returnKeyType="send"
        onChangeText={setTyped}
        onSubmitEditing={send}
      />
      {wasTried && !email && <FieldError message={t('auth.emailInvalid')} />}
      {request.isError && <Notice tone="loss" message={errorText(request.error)} />}
      {!isOnline && !request.isError && (
        <Notice tone="caution" icon="cloud_off" message={t('auth.needsConnection')} />
      )}
      <Button label={t('auth.sendCode')} isBusy={request.isPending} onPress={send} />
    </Scroll>
  );
}
