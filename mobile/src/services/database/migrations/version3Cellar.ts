export const VERSION_3_CELLAR = `
`;
