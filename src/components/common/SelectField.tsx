import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceRow } from './ChoiceRow';
import { PickerField, type PickerFieldProps } from './Field';
import { Sheet } from './Sheet';

interface SelectFieldProps<T> extends Pick<PickerFieldProps, 'label' | 'width' | 'isInvalid'> {
  options: readonly T[];
  value: T | null;
  nameOf(option: T): string;
  onChange(option: T): void;
}

export function SelectField<T extends string | number>({
  options,
  value,
  nameOf,
  onChange,
  ...tile
}: SelectFieldProps<T>) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);

  function choose(option: T) {
    setOpen(false);
    if (option !== value) onChange(option);
  }

  return (
    <>
      <PickerField
        {...tile}
        value={value === null ? null : nameOf(value)}
        placeholder={t('common.choose')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={tile.label} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={tile.label}>
            {options.map((option) => (
              <ChoiceRow
                key={option}
                role="radio"
                title={nameOf(option)}
                isChosen={option === value}
                onPress={() => choose(option)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
