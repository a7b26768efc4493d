export { COUNTRY_OF_LANGUAGE, provinceByKey } from './provinces';
export * from './searchProvinces';
