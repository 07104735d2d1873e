const MAXIMUM_GRAM_LENGTH = 3;
const BOUNDARY_RADIUS = 2;
const BOUNDARY_GRAM_LENGTH = 2 * BOUNDARY_RADIUS + 1;
/** Further n-grams lengthen the index scan and exclude almost no further candidate. */
const MAXIMUM_QUERY_GRAM_COUNT = 64;

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** FNV-1a, folded to a signed 16-bit integer. Changing it invalidates every stored passage. */
function hashGram(searchKey: string, start: number, length: number): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = start; index < start + length; index += 1)
    hash = Math.imul(hash ^ searchKey.charCodeAt(index), FNV_PRIME);
  return (hash ^ (hash << 16)) >> 16;
}

function hashGramsOfLength(searchKey: string, length: number): number[] {
  const hashes: number[] = [];
  for (let start = 0; start + length <= searchKey.length; start += 1)
    hashes.push(hashGram(searchKey, start, length));
  return hashes;
}

/** Trigrams cannot tell adjacent words from scattered ones, so a longer n-gram spans each space. */
function hashWordBoundaries(searchKey: string): number[] {
  return Array.from(searchKey.matchAll(/ /g), space => space.index - BOUNDARY_RADIUS)
    .filter(start => start >= 0 && start + BOUNDARY_GRAM_LENGTH <= searchKey.length)
    .map(start => hashGram(searchKey, start, BOUNDARY_GRAM_LENGTH));
}

/** Returns the distinct hashes of a text's n-grams: at most 65,536 values, whatever its length. */
export function listTextGramHashes(searchKey: string): number[] {
  const hashes = new Set(hashWordBoundaries(searchKey));
  for (let length = 1; length <= MAXIMUM_GRAM_LENGTH; length += 1)
    for (const hash of hashGramsOfLength(searchKey, length)) hashes.add(hash);
  return [...hashes];
}

/** Returns hashes that are present for every text containing `queryKey`, and for some other texts. */
export function listQueryGramHashes(queryKey: string): number[] {
  const length = Math.min(queryKey.length, MAXIMUM_GRAM_LENGTH);
  const hashes = new Set([...hashWordBoundaries(queryKey), ...hashGramsOfLength(queryKey, length)]);
  return [...hashes].slice(0, MAXIMUM_QUERY_GRAM_COUNT);
}
