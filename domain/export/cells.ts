import Papa from 'papaparse';

/** What a spreadsheet would run as a formula. A leading apostrophe is guarded too, so that guards can be undone. */
const NEEDS_GUARD = /^(?:[\t\r']|\s*[-+=@＝＋－＠])/;

/** Keeps a user's text from running as a formula. */
export function guardText(text: string): string {
  return NEEDS_GUARD.test(text) ? `'${text}` : text;
}

export function unguardText(cell: string): string {
  return cell.startsWith("'") && NEEDS_GUARD.test(cell.slice(1)) ? cell.slice(1) : cell;
}

/** A tag may hold any character, so the list is itself one CSV row. */
export function joinTags(tags: readonly string[]): string {
  return tags.length > 0 ? Papa.unparse([tags]) : '';
}

export function splitTags(cell: string): string[] {
  const [tags = []] = cell ? Papa.parse<string[]>(cell, { delimiter: ',', newline: '\n' }).data : [];
  return tags.filter((tag) => tag.trim() !== '');
}
