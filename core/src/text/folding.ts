const WORD_BREAKS = /[\s'’.,/()-]+/;

/** The words of a text without case or accents, for matching what people type. */
export const foldedWords = (text: string) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    // These three are letters of their own, with no accent to strip.
    .replace(/ı/g, 'i')
    .replace(/đ/g, 'd')
    .replace(/ς/g, 'σ')
    .split(WORD_BREAKS);

/** Equal for names that differ only in case, accents, spaces or punctuation. */
export const foldedName = (name: string) => foldedWords(name).join('');
