/** Ignores case, accents and the spaces around `searchText`, as the server's searches do. */
export function matchesSearch(text: string, searchText = ''): boolean {
  return normalizeText(text).includes(normalizeText(searchText.trim()));
}

function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}
