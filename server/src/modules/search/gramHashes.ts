const MAXIMUM_GRAM_LENGTH = 3;
/** Further n-grams lengthen the index scan and exclude almost no further candidate. */
const MAXIMUM_QUERY_GRAM_COUNT = 24;

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** FNV-1a, folded to a signed 16-bit integer. Changing it invalidates every stored passage. */
function hashGram(searchKey: string, start: number, length: number): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = start; index < start + length; index += 1)
    hash = Math.imul(hash ^ searchKey.charCodeAt(index), FNV_PRIME);
  return (hash ^ (hash << 16)) >> 16;
}

function collectGramHashes(
  searchKey: string,
  minimumLength: number,
  maximumLength: number,
): number[] {
  const hashes = new Set<number>();
  for (let length = minimumLength; length <= maximumLength; length += 1) {
    for (let start = 0; start + length <= searchKey.length; start += 1)
      hashes.add(hashGram(searchKey, start, length));
  }
  return [...hashes];
}

/** Returns the distinct hashes of all substrings of 1 to 3 code units: at most 65,536 values. */
export function listTextGramHashes(searchKey: string): number[] {
  return collectGramHashes(searchKey, 1, MAXIMUM_GRAM_LENGTH);
}

/** Returns hashes that are present for every text containing `queryKey`, and for some other texts. */
export function listQueryGramHashes(queryKey: string): number[] {
  const length = Math.min(queryKey.length, MAXIMUM_GRAM_LENGTH);
  const hashes = collectGramHashes(queryKey, length, length);
  const stride = Math.ceil(hashes.length / MAXIMUM_QUERY_GRAM_COUNT);
  return hashes.filter((_hash, index) => index % stride === 0);
}
