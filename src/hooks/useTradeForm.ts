import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import {
  get,
  useForm,
  useFormState,
  useWatch,
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Trade } from '@domain/trades/schema';
import { useAppearanceStore } from '@/stores/appearanceStore';
import { readForm, type ReadForm } from '@/validators/reader';

export type TradeForm<Values extends FieldValues> = ReturnType<typeof useTradeForm<Values>>;
export type LiveForm<Values extends FieldValues> = ReturnType<typeof useLiveForm<Values>>;

/** A form whose values `read` turns into a trade: the whole trade form, or one action on an open trade. */
export function useTradeForm<Values extends FieldValues>(initial: Values, read: ReadForm<Values>) {
  const { t } = useTranslation();
  const currencySymbol = useAppearanceStore((state) => state.currencySymbol);
  const readNow = (values: Values) =>
    readForm(read, values, { t, currencySymbol, now: new Date().toISOString() });

  const schema = z.custom<Values>().transform((values, context) => {
    const { trade, issues } = readNow(values);
    for (const { field, message } of issues)
      context.addIssue({ code: 'custom', path: field.split('.'), message });
    return trade;
  });
  const form = useForm<Values, unknown, Trade>({
    defaultValues: initial as DefaultValues<Values>,
    resolver: zodResolver(schema),
  });

  // A fault can be mended in another field than the one that shows it, so any change checks the whole form again.
  const { isSubmitted } = form.formState;
  const { subscribe, trigger } = form;
  useEffect(() => {
    if (isSubmitted) return subscribe({ formState: { values: true }, callback: () => void trigger() });
  }, [isSubmitted, subscribe, trigger]);

  return { ...form, readNow };
}

/** What a form holds right now, what that reads as, and how to change it. */
export function useLiveForm<Values extends FieldValues>({
  control,
  setValue,
  reset,
  readNow,
}: TradeForm<Values>) {
  const values = useWatch({ control }) as Values;
  const { errors } = useFormState({ control });
  const { trade, issues } = readNow(values);
  return {
    values,
    trade,
    issues,
    valueAt: <T>(name: string) => get(values, name) as T,
    errorAt: (name: string) => (get(errors, name) as FieldError | undefined)?.message,
    hasErrorUnder: (name: string) => get(errors, name) !== undefined,
    set: (name: string, value: unknown) =>
      setValue(name as Path<Values>, value as PathValue<Values, Path<Values>>),
    replace: (next: Values) => reset(next, { keepDefaultValues: true }),
  };
}

/** Whether the form holds anything other than what it started with. */
export function useHasChanges<Values extends FieldValues>(
  { control }: TradeForm<Values>,
  initial: Values,
): boolean {
  return useWatch({ control, compute: (values: Values) => differs(values, initial) });
}

export function differs(values: FieldValues, initial: FieldValues): boolean {
  return JSON.stringify(values) !== JSON.stringify(initial);
}
