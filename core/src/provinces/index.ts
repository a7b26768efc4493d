export { COUNTRY_OF_LANGUAGE, provinceByKey, type Country, type Province } from './provinces';
export * from './searchProvinces';
