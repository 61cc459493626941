import { createContext, use, useEffect, useState, type ReactNode, type RefObject } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { FieldError } from '@/components/common';
import { useLiveForm, type LiveForm, type TradeForm } from '@/hooks/useTradeForm';

/** The text inputs on screen in reading order, for the keyboard's "next". */
type Inputs = Set<{ input: RefObject<TextInput | null>; isInvalid: boolean }>;

const Scope = createContext<unknown>(null);

/** Hands a form to the fields inside. A sheet renders outside its screen, so it opens a scope of its own. */
export function FormScope<Values extends FieldValues>({
  form,
  children,
}: {
  form: TradeForm<Values>;
  children: ReactNode;
}) {
  const [inputs] = useState<Inputs>(() => new Set());
  const { submitCount } = useFormState({ control: form.control });

  useEffect(() => {
    [...inputs].find(({ isInvalid }) => isInvalid)?.input.current?.focus();
  }, [inputs, submitCount]);

  return <Scope value={{ ...useLiveForm(form), form, inputs }}>{children}</Scope>;
}

export function useScope<Values extends FieldValues = FieldValues>() {
  return use(Scope) as LiveForm<Values> & { form: TradeForm<Values>; inputs: Inputs };
}

/** The messages for a row of fields, at full width right under it. */
export function Errors({ names }: { names: string[] }) {
  const { errorAt } = useScope();
  const messages = new Set(names.flatMap((name) => errorAt(name) ?? []));
  return [...messages].map((message) => <FieldError key={message} message={message} />);
}
