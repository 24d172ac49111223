/** Folds case, ß, diacritics and the digraphs ae, oe and ue, so "Bäckerei" equals "baeckerei". */
export function foldSearchText(text: string): string {
  return text
    .toLowerCase()
    .replace(/ß/g, 'ss')
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/([aou])e/g, '$1');
}
