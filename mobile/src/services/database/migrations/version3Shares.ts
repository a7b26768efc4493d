export const VERSION_3_SHARES = `
`;
