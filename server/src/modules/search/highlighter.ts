import { createSearchKey } from '../../text/searchKey.ts';
import { splitIntoClusters } from './clusters.ts';
import { searchedFields, type Passage, type SearchedFields } from './passages.ts';
import type { SearchMatch, Segment } from './schemas.ts';

type KeyedText = Pick<Passage, 'text' | 'searchKey'>;

/** In clusters. The short lead keeps the match on the first line of a phone. */
const EXCERPT_CONTEXT = { before: 24, after: 70 };
const WHOLE_TEXT = { before: Infinity, after: Infinity };

function countNonSpaces(searchKey: string): number {
  return searchKey.replaceAll(' ', '').length;
}

/** Drops the partial word at a cut, unless the script has no space nearby. */
function addLeadingEllipsis(text: string): string {
  return `…${text.replace(/^\S{0,12} /, '')}`;
}

function addTrailingEllipsis(text: string): string {
  return `${text.replace(/\.? \S{0,12}$/, '')}…`;
}

/** Returns a function that shows, in the original spelling, where a found document has `queryKey`. */
export function createHighlighter(queryKey: string) {
  const keyLengths = new Map<string, number>();

  function getKeyLength(cluster: string): number {
    const keyLength = keyLengths.get(cluster) ?? countNonSpaces(createSearchKey(cluster));
    keyLengths.set(cluster, keyLength);
    return keyLength;
  }

  /** Maps the first match in `searchKey` to the half-open range of `clusters` that produced it. */
  function findClusterRange(clusters: string[], searchKey: string): [number, number] {
    const keyStart = countNonSpaces(searchKey.slice(0, searchKey.indexOf(queryKey)));
    const keyEnd = keyStart + countNonSpaces(queryKey);
    let start = 0;
    let end = 0;
    let keyOffset = 0;
    for (const cluster of clusters) {
      if (keyOffset >= keyEnd) break;
      keyOffset += getKeyLength(cluster);
      end += 1;
      if (keyOffset <= keyStart) start = end;
    }
    return [start, end];
  }

  function createSegments(
    { text, searchKey }: KeyedText,
    context: typeof EXCERPT_CONTEXT,
  ): Segment[] {
    const clusters = splitIntoClusters(text);
    const [start, end] = findClusterRange(clusters, searchKey);
    const excerptStart = Math.max(0, start - context.before);
    const excerptEnd = Math.min(clusters.length, end + context.after);

    const before = clusters.slice(excerptStart, start).join('');
    const match = clusters.slice(start, end).join('').trimEnd();
    const after = clusters.slice(start, excerptEnd).join('').slice(match.length);
    return [
      { text: excerptStart > 0 ? addLeadingEllipsis(before) : before, isMatch: false },
      { text: match, isMatch: true },
      { text: excerptEnd < clusters.length ? addTrailingEllipsis(after) : after, isMatch: false },
    ].filter(segment => segment.text);
  }

  return function highlightMatch(fields: SearchedFields, matchingPassage: KeyedText): SearchMatch {
    for (const source of searchedFields) {
      const text = fields[source] ?? '';
      const searchKey = createSearchKey(text);
      if (searchKey.includes(queryKey))
        return { source, segments: createSegments({ text, searchKey }, WHOLE_TEXT) };
    }
    return { source: 'text', segments: createSegments(matchingPassage, EXCERPT_CONTEXT) };
  };
}
