/** Trims `text` and removes what PostgreSQL cannot store: U+0000 and lone surrogates. */
export function cleanText(text: string): string {
  return text.replaceAll('\0', '').toWellFormed().trim();
}
