export const VERSION_3_DIARY = `
`;
