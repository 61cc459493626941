import { openAsBlob } from 'node:fs';
import { parseArgs } from 'node:util';
import { createInstance } from 'i18next';
import { z } from 'zod';
import { planImport } from '@domain/import/planImport';
import { MATCHABLE_FIELDS, REQUIRED_FIELDS, type Question } from '@domain/import/problems';
import { namedZone } from '@domain/time/zone';
import { derivedFields } from '@domain/trades/result';
import { tradeSchema } from '@domain/trades/schema';
import { refusalText, skipText } from '@/components/import/wording';
import { en } from '@/locales/en';
import { inTermsOf } from '@/locales/terms';

// The app's instance imports native modules, which Node cannot load.
const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: { en: { translation: inTermsOf('trader', en) } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

const FLAGS = {
  dateOrder: '--dateOrder monthFirst|dayFirst',
  decimalMark: '--decimalMark .|,',
  negativeFees: '--negativeFees costs|rebates',
  columns: `--columns '{"date":0,"symbol":1,"side":2,"quantity":3,"price":4}'`,
  zone: '--zone Europe/Rome',
};

const answersSchema = z.object({
  dateOrder: z.enum(['monthFirst', 'dayFirst']).optional(),
  decimalMark: z.enum(['.', ',']).optional(),
  negativeFees: z.enum(['costs', 'rebates']).optional(),
  columns: z
    .preprocess((text) => JSON.parse(String(text)), z.partialRecord(z.enum(MATCHABLE_FIELDS), z.int()))
    .optional(),
  zone: z.string().transform(namedZone).optional(),
});

/** Prints what the app would import from a file into an empty journal. Equal files print the same. */
async function main(): Promise<void> {
  const options = Object.fromEntries(Object.keys(FLAGS).map((name) => [name, { type: 'string' as const }]));
  const { values, positionals } = parseArgs({ options, allowPositionals: true });
  const [path] = positionals;
  const flags = answersSchema.safeParse(values).data;
  if (!path || !flags)
    throw new Error(['Usage: npm run -s import:preview -- FILE', ...Object.values(FLAGS)].join('\n  '));

  const outcome = await planImport(await openAsBlob(path), {
    journal: [],
    now: new Date(),
    zone: flags.zone,
    answers: flags,
  });
  if (outcome.kind === 'refusal')
    throw new Error(`${i18n.t('transfer.import.refusedTitle')}. ${refusalText(i18n.t, outcome.refusal)}`);
  if (outcome.kind === 'question') throw new Error(formatQuestion(outcome.question));

  const preview = {
    trades: outcome.plan.added.map((trade) => ({
      ...tradeSchema.parse(trade),
      ...derivedFields(trade),
      deleted: false,
    })),
    skipped: outcome.plan.skipped.map((row) => ({ line: row.line, reason: skipText(i18n.t, row) })),
  };
  console.log(
    JSON.stringify(preview, (key, value) => (key === 'id' || key === 'updatedAt' ? undefined : value), 2),
  );
}

function formatQuestion(question: Question): string {
  const key = `transfer.import.question.${question.about}` as const;
  const lines = [i18n.t(`${key}.title`), i18n.t(`${key}.body`, { ...question })];
  if (question.about === 'columns') {
    const missingFields = [...REQUIRED_FIELDS, 'side' as const].filter(
      (field) => question.suggested[field] === undefined,
    );
    lines.push(...question.columns.map(({ name, sample }, index) => `  ${index}: ${name} (${sample})`));
    lines.push(i18n.t('transfer.import.question.columns.missing', { fields: missingFields.join(', ') }));
  }
  return `${lines.join('\n')} Answer with ${FLAGS[question.about]}`;
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
