export const VERSION_3_DIARY = `
alter table waitingLoads add column shareProvince text;
`;
