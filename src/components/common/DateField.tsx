import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePorts } from '@/hooks/useRuntime';
import type { DatePickerProps } from '@/lib/ports';
import { Button } from './Button';
import { Chip, Chips } from './Chip';
import { PickerField, type PickerFieldProps } from './Field';
import { Sheet } from './Sheet';

interface DateChoice extends Pick<DatePickerProps, 'label' | 'mode' | 'onChange'> {
  /** Where the picker starts; today without one. */
  date: Date | null;
  isPastOnly?: boolean;
  /** Chips that settle the field in one tap. */
  shortcuts?: { label: string; onPress(): void }[];
}

export function DateField({
  value,
  placeholder,
  width,
  isInvalid,
  ...choice
}: DateChoice & Omit<PickerFieldProps, 'onPress'>) {
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <PickerField
        label={choice.label}
        {...{ value, placeholder, width, isInvalid }}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={choice.label} onClose={close}>
          <DateChooser {...choice} onDone={close} />
        </Sheet>
      )}
    </>
  );
}

function DateChooser({
  label,
  mode,
  date,
  isPastOnly,
  shortcuts = [],
  onChange,
  onDone,
}: DateChoice & { onDone(): void }) {
  const { t } = useTranslation();
  const { DatePicker } = usePorts();
  const [now] = useState(() => new Date());
  const [picked, setPicked] = useState(date ?? now);

  const finishWith = (settle: () => void) => () => {
    settle();
    onDone();
  };

  return (
    <>
      <Chips>
        {shortcuts.map((shortcut) => (
          <Chip key={shortcut.label} label={shortcut.label} onPress={finishWith(shortcut.onPress)} />
        ))}
      </Chips>
      <DatePicker
        label={label}
        mode={mode}
        value={picked}
        maximumDate={isPastOnly ? now : undefined}
        onChange={setPicked}
      />
      <Button label={t('common.done')} onPress={finishWith(() => picked !== date && onChange(picked))} />
    </>
  );
}
