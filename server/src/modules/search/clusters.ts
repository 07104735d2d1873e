/** One character, or ເເ typed for ແ, with the marks, spaces and invisible characters after it. */
const CLUSTER = /(?:([ເเ])[\s\p{Cf}\p{Co}\u0300-\u036f]{0,32}\1|.)[\s\p{Cf}\p{Co}\p{M}ຳำ]{0,32}/gsu;

/**
 * Splits `text` where `createSearchKey` has no effect across the boundary: apart from spaces, the
 * key of `text` is the concatenated keys of its clusters.
 */
export function splitIntoClusters(text: string): string[] {
  return text.match(CLUSTER) ?? [];
}
