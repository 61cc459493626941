import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import type { ChangeEvent } from 'react';
import type { DatePickerProps } from '@/lib/ports';
import { CONTROL_HEIGHT, SPACE, useTheme } from '@/theme';

const INPUT_FORMATS = {
  date: { inputType: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { inputType: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

export function DatePicker({ label, mode, value, maximumDate, onChange }: DatePickerProps) {
  const { colors, radius, scheme, type } = useTheme();
  const { inputType, pattern } = INPUT_FORMATS[mode];

  function handleChange(event: ChangeEvent<HTMLInputElement>) {
    const date = parseISO(event.target.value);
    if (isValid(date)) onChange(date);
  }

  return (
    <input
      type={inputType}
      aria-label={label}
      defaultValue={format(value, pattern)}
      max={maximumDate && format(maximumDate, pattern)}
      onChange={handleChange}
      style={{
        height: CONTROL_HEIGHT,
        padding: `0 ${SPACE.md}px`,
        border: `1px solid ${colors.fieldOutline}`,
        borderRadius: radius.control,
        background: colors.field,
        color: colors.text,
        colorScheme: scheme,
        fontFamily: type.strong.fontFamily,
        fontSize: type.strong.fontSize,
      }}
    />
  );
}
