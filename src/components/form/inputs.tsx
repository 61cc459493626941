import { startOfMinute } from 'date-fns/startOfMinute';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { dateToDay, dayToDate, shiftDay, weekdayOf } from '@domain/time/days';
import type { Moment } from '@domain/trades/result';
import { DateField, Field, Row, type FieldProps } from '@/components/common';
import { useToday } from '@/hooks/useJournal';
import { formatDay, formatMoment } from '@/lib/dates';
import { Errors, useScope } from './FormScope';

interface Named {
  name: string;
}

interface PickerInputProps extends Named, Pick<FieldProps, 'label' | 'width'> {
  /** What it stands for while it has no value of its own. */
  otherwise?: string;
}

const FRIDAY = 4;
const FRIDAYS_OFFERED = 8;

export function TextInputFor({ name, ...field }: Named & FieldProps) {
  const { valueAt, errorAt, set, inputs } = useScope();
  const input = useRef<TextInput>(null);
  const isInvalid = errorAt(name) !== undefined;

  // Every field renders when the form changes, and effects run in reading order, so this keeps them in that order.
  useEffect(() => {
    const entry = { input, isInvalid };
    inputs.add(entry);
    return () => void inputs.delete(entry);
  });

  function focusNext() {
    const order = [...inputs].map((entry) => entry.input);
    const next = order[order.indexOf(input) + 1]?.current;
    if (next) next.focus();
    else input.current?.blur();
  }

  return (
    <Field
      ref={input}
      value={valueAt<string | undefined>(name) ?? ''}
      isInvalid={isInvalid}
      onChangeText={(text) => set(name, text)}
      {...(!field.multiline && {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: focusNext,
      })}
      {...field}
    />
  );
}

export function NumberInput(props: Named & FieldProps) {
  return <TextInputFor inputMode="decimal" {...props} />;
}

export function MomentInput({ name, otherwise, ...tile }: PickerInputProps) {
  const { t } = useTranslation();
  const { valueAt, errorAt, set } = useScope();
  const moment = valueAt<Moment | null>(name);
  const unset = otherwise ?? t('common.now');
  return (
    <DateField
      {...tile}
      isPastOnly
      mode="datetime"
      date={moment && new Date(moment.executedAt)}
      value={moment && formatMoment(moment)}
      placeholder={unset}
      isInvalid={errorAt(name) !== undefined}
      shortcuts={[{ label: unset, onPress: () => set(name, null) }]}
      onChange={(date) => set(name, { executedAt: startOfMinute(date).toISOString() })}
    />
  );
}

export function ExpiryInput({ name, otherwise, ...tile }: PickerInputProps) {
  const { t } = useTranslation();
  const { valueAt, errorAt, set } = useScope();
  const today = useToday();
  const expiry = valueAt<string | null>(name) || null;
  const fridays = Array.from({ length: FRIDAYS_OFFERED }, (_, week) =>
    shiftDay(today, ((FRIDAY - weekdayOf(today) + 7) % 7) + week * 7),
  );
  const shortcut = (label: string, day: string | null) => ({ label, onPress: () => set(name, day) });
  return (
    <DateField
      {...tile}
      mode="date"
      date={expiry ? dayToDate(expiry) : null}
      value={expiry && formatDay(expiry)}
      placeholder={otherwise ?? t('common.choose')}
      isInvalid={errorAt(name) !== undefined}
      shortcuts={[
        ...(otherwise ? [shortcut(otherwise, null)] : []),
        ...fridays.map((day) => shortcut(formatDay(day), day)),
      ]}
      onChange={(date) => set(name, dateToDay(date))}
    />
  );
}

/** Tiles side by side, wrapping on a narrow phone, with their messages underneath. */
export function InputRow({ names, children }: { names: string[]; children: ReactNode }) {
  return (
    <>
      <Row wraps align="stretch">
        {children}
      </Row>
      <Errors names={names} />
    </>
  );
}
