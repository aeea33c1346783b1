/** Whether every word that was typed is found in one of the texts, in any letter case. */
export function matchesSearch(search: string, ...texts: string[]): boolean {
  const haystack = texts.join(' ').toLowerCase();
  const words = search.toLowerCase().split(/\s+/);
  return words.every((word) => haystack.includes(word));
}
