/** Ignores case, and whitespace around `searchText`. */
export function matchesSearch(text: string, searchText = ''): boolean {
  return text.toLowerCase().includes(searchText.trim().toLowerCase());
}
