/** Only ASCII continues a link, because Lao text follows without a space. Final punctuation is left out. */
const LINK = /(https?:\/\/[!-~]*[a-z\d/=_-])/i;

export interface TextPart {
  text: string;
  isLink: boolean;
}

export function splitLinks(text: string): TextPart[] {
  // `split` returns the captured links at the odd indexes.
  return text
    .split(LINK)
    .map((part, index) => ({ text: part, isLink: index % 2 === 1 }))
    .filter(part => part.text !== '');
}
