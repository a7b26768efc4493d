export const gap = { hair: 4, tight: 8, snug: 12, page: 16 } as const;

export const corner = { control: 8, card: 12 } as const;

export const extent = { touch: 48, row: 56, topBar: 56, tabBar: 64, widestPage: 560 } as const;

export const SOFT_SHADOW = '0 1px 3px rgba(42, 51, 40, 0.08)';
