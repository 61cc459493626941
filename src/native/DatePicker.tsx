import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { PickerField, Row, Text } from '@/components/common';
import type { DatePickerProps } from '@/lib/ports';
import { useTheme } from '@/theme';

export const DatePicker = Platform.OS === 'ios' ? CompactPicker : DialogPickers;

/** The compact style opens in a popover, so its wheels don't compete with the sheet's drag. */
function CompactPicker({ label, onChange, ...picker }: DatePickerProps) {
  const { scheme, colors } = useTheme();
  return (
    <Row spreads wraps>
      <Text variant="strong">{label}</Text>
      <DateTimePicker
        {...picker}
        accessibilityLabel={label}
        display="compact"
        themeVariant={scheme}
        accentColor={colors.primary}
        onChange={({ type }, date) => type === 'set' && date && onChange(date)}
      />
    </Row>
  );
}

/** Android has a dialog for the date and another for the time. Each keeps the part that it doesn't show. */
function DialogPickers({ mode, value, maximumDate, onChange }: DatePickerProps) {
  const { t } = useTranslation();
  const parts = mode === 'date' ? (['date'] as const) : (['date', 'time'] as const);
  return (
    <Row wraps>
      {parts.map((part) => (
        <PickerField
          key={part}
          width={120}
          label={t(`common.${part}`)}
          value={format(value, part === 'date' ? 'MMM d, yyyy' : 'HH:mm')}
          placeholder={t('common.choose')}
          onPress={() =>
            DateTimePickerAndroid.open({
              mode: part,
              value,
              maximumDate,
              onChange: ({ type }, date) => type === 'set' && date && onChange(date),
            })
          }
        />
      ))}
    </Row>
  );
}
