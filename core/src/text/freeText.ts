export const TEXT_LIMITS = { name: 80, notes: 2000 };

/** SQLite's bindings cut text at a NUL, which a paste can bring along. */
export const tidied = (text: string) => text.replaceAll('\0', '').trim();

export const isTooLong = (text: string, limit: number) => text.trim().length > limit;
