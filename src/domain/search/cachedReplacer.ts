/**
 * Returns a function that replaces every match of the global `pattern`, and calls `convert` once
 * per distinct match. es-hangul is too slow to call per name, and names share few syllables.
 * The cache is never evicted, so `pattern` must match a finite set of strings.
 */
export function createCachedReplacer(
  pattern: RegExp,
  convert: (match: string) => string,
): (text: string) => string {
  const cache = new Map<string, string>();
  function getReplacement(match: string): string {
    let replacement = cache.get(match);
    if (replacement === undefined) {
      replacement = convert(match);
      cache.set(match, replacement);
    }
    return replacement;
  }
  return (text) => text.replace(pattern, getReplacement);
}
