export const TEXT_LIMITS = { name: 80, notes: 2000 };

// A whole surrogate pair, or else a NUL or half of one.
const PAIR_OR_UNSTORABLE = /([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g;

/** SQLite's bindings cut text at a NUL, and turn half an emoji into three other characters. */
export const tidied = (text: string) => text.replace(PAIR_OR_UNSTORABLE, '$1').trim();

export const isTooLong = (text: string, limit: number) => text.trim().length > limit;
