import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { Answers, ValueQuestion } from '@domain/import/problems';
import { readDay } from '@domain/import/read/dates';
import { readNumber } from '@domain/import/read/numbers';
import { unitsText } from '@domain/money/decimal';
import { Card, ListRow, Scroll, Section, Text } from '@/components/common';
import { formatDayAs } from '@/lib/dates';
import { asTyped } from '@/lib/numbers';

interface AmbiguityStepProps {
  question: ValueQuestion;
  onAnswer(answers: Answers): void;
}

interface Choice {
  title: string;
  caption: string;
  answers: Answers;
}

export function AmbiguityStep({ question, onAnswer }: AmbiguityStepProps) {
  const { t } = useTranslation();
  const { about, line, value } = question;
  return (
    <Scroll>
      <Section title={t(`transfer.import.question.${about}.title`)}>
        <Text tone="muted">{t(`transfer.import.question.${about}.body`, { line, value })}</Text>
      </Section>
      <Card isList>
        {getChoices(t, question).map(({ title, caption, answers }) => (
          <ListRow key={title} title={title} caption={caption} onPress={() => onAnswer(answers)} />
        ))}
      </Card>
    </Scroll>
  );
}

/** Each choice shows how the ambiguous value would be read. */
function getChoices(t: TFunction, { about, value }: ValueQuestion): Choice[] {
  const describeReading = (reading: string | null) =>
    t('transfer.import.question.readsAs', { value: reading });
  switch (about) {
    case 'dateOrder':
      return (['monthFirst', 'dayFirst'] as const).map((dateOrder) => {
        const day = readDay(value, () => dateOrder);
        return {
          title: t(`transfer.import.question.dateOrder.${dateOrder}`),
          caption: describeReading(day && formatDayAs(day, 'MMMM d, yyyy')),
          answers: { dateOrder },
        };
      });
    case 'decimalMark':
      return (['.', ','] as const).map((decimalMark) => ({
        title: t(`transfer.import.question.decimalMark.${decimalMark === '.' ? 'point' : 'comma'}`),
        caption: describeReading(asTyped(unitsText(readNumber(value, () => decimalMark) ?? 0n))),
        answers: { decimalMark },
      }));
    case 'negativeFees':
      return (['costs', 'rebates'] as const).map((negativeFees) => ({
        title: t(`transfer.import.question.negativeFees.${negativeFees}`),
        caption: t(`transfer.import.question.negativeFees.${negativeFees}Detail`),
        answers: { negativeFees },
      }));
  }
}
