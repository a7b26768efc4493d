export const DEFAULT_CURRENCY = 'EUR';

/** The currencies of olive-growing countries, and of places that growers emigrated to. */
const OFFERED = 'EUR TRY ALL ARS AUD BAM BRL CAD CHF CLP DZD GBP MAD MXN NZD TND USD UYU ZAR';

export const currencyChoices = (...alsoOffered: string[]) => [
  ...new Set([...alsoOffered, ...OFFERED.split(' ')]),
];

export const CURRENCY_CODE = /^[A-Z]{3}$/;
