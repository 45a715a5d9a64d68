/** Lower-cases `text` and removes diacritics, so that "Café" matches "cafe". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
