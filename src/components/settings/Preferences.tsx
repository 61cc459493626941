import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@domain/limits';
import { settingsSchema } from '@domain/settings';
import {
  Button,
  Card,
  Chip,
  Chips,
  EmailField,
  Field,
  FieldError,
  ListRow,
  Sheet,
  Text,
} from '@/components/common';
import { useSettings } from '@/hooks/useSettings';

const ICONS = { currencySymbol: 'payments', contactEmail: 'mail' } as const;
const COMMON_SYMBOLS = ['$', '€', '£', '¥', '₹', 'C$', 'A$'];

type Preference = keyof typeof ICONS;

export function Preferences() {
  const { t } = useTranslation();
  const { settings } = useSettings();
  const [editing, setEditing] = useState<Preference | null>(null);
  const close = () => setEditing(null);
  return (
    <Card isList>
      {(Object.keys(ICONS) as Preference[]).map((name) => (
        <ListRow
          key={name}
          icon={ICONS[name]}
          title={t(`settings.${name}.title`)}
          caption={settings[name] ?? t('settings.notSet')}
          onPress={() => setEditing(name)}
        />
      ))}
      {editing && (
        <Sheet title={t(`settings.${editing}.title`)} onClose={close}>
          <PreferenceEditor name={editing} onDone={close} />
        </Sheet>
      )}
    </Card>
  );
}

function PreferenceEditor({ name, onDone }: { name: Preference; onDone(): void }) {
  const { t } = useTranslation();
  const { settings, change } = useSettings();
  const [typed, setTyped] = useState(settings[name] ?? '');
  const [refused, setRefused] = useState<string | null>(null);
  const Input = name === 'contactEmail' ? EmailField : Field;

  function save(text: string) {
    const parsed = settingsSchema.partial().safeParse({ [name]: text.trim() || null });
    if (parsed.success) change(parsed.data, { onSuccess: onDone });
    else setRefused(text);
  }

  return (
    <>
      <Text tone="muted">{t(`settings.${name}.how`)}</Text>
      {name === 'currencySymbol' && (
        <Chips>
          {COMMON_SYMBOLS.map((symbol) => (
            <Chip key={symbol} label={symbol} onPress={() => save(symbol)} />
          ))}
        </Chips>
      )}
      <Input
        label={t(`settings.${name}.field`)}
        value={typed}
        isInvalid={refused === typed}
        onChangeText={setTyped}
        onSubmitEditing={() => save(typed)}
      />
      {refused === typed && (
        <FieldError message={t(`settings.${name}.invalid`, { most: LIMITS.currencySymbolLength })} />
      )}
      <Button label={t('common.save')} onPress={() => save(typed)} />
    </>
  );
}
