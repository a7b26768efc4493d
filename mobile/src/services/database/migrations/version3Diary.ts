import { deviceLocale } from '../../platform/deviceLocale';

/** Where a draft is stored: its row, and its path in that row's JSON. */
const DRAFTS = [
  ['calculatorDraft', '$'],
  ['parkedForm', '$.draft'],
] as const;

const AMOUNTS = [
  'olivesKg',
  'oilAmount',
  'millFee',
  'minimumFee',
  'millSharePercent',
  'transport',
  'otherCosts',
];

const stored = (key: string, path = '$') =>
  `(select json_extract(json, '${path}') from preferences where key = '${key}' and json_valid(json))`;

const setJson = (key: string, json: string, where = 'true') =>
  `update preferences set json = case when ${where} then ${json} else json end
   where key = '${key}' and json_valid(json);`;

/** Version 1 did not say which language a number was typed in, and so how "1,250" reads. */
const languageOfDrafts = (language: string) =>
  DRAFTS.flatMap(([key, draft]) =>
    AMOUNTS.map((field) =>
      setJson(
        key,
        `json_insert(json, '${draft}.${field}.typedIn', coalesce(${stored('language')}, '${language}'))`,
        `json_extract(json, '${draft}.${field}.text') != ''`,
      ),
    ),
  ).join('\n');

/** Version 2 had one list for all. It goes wherever it filled a field, and else to the calculator. */
function weighingsOf(weighed: string, field: string) {
  const all = `(select json from preferences where key = 'tallies' and json_valid(json))`;
  const inList = (path = '') => `json_extract(${all}, '$.${weighed}${path}')`;
  const tare = `iif(${inList('.unit')} = 'L', 0, ifnull(replace(${inList('.tare.text')}, ',', '.') + 0, 0))`;
  const total = `(select sum(json_extract(value, '$.count') * (json_extract(value, '$.weight') - ${tare}))
    from json_each(${all}, '$.${weighed}.weighings') where type = 'object')`;
  const filled = (key: string, draft: string) =>
    `ifnull(abs(${stored(key, `${draft}.${field}.chosen`)} - ${total}) < 1e-6, false)`;
  const isFromCalculator = `${stored('parkedForm', '$.origin')} is 'calculator'`;
  const give = (key: string, draft: string, or: string) =>
    setJson(
      key,
      `json_set(json, '${draft}.tallies.${weighed}', json(${inList()}))`,
      `json_type(${all}, '$.${weighed}') = 'object' and (${isFromCalculator} or ${filled(key, draft)} or ${or})`,
    );
  return (
    give('calculatorDraft', '$', `not ${filled('parkedForm', '$.draft')}`) +
    give('parkedForm', '$.draft', 'false')
  );
}

/** A rate or a share stayed in the calculator from load to load, and belonged to no mill. */
function carriedTerms(currency: string) {
  const holds = (field: string) => `json_extract(json, '$.${field}.text') != ''`;
  return setJson(
    'calculatorDraft',
    `json_set(json, '$.mill', json_object(
      'terms', iif(json_extract(json, '$.feeBasis') = 'total' and ${holds('millFee')}, 'held', 'carried'),
      'currency', coalesce(${stored('currency')}, '${currency}')))`,
    `${holds('millSharePercent')} or
      (json_extract(json, '$.feeBasis') != 'total' and (${holds('millFee')} or ${holds('minimumFee')}))`,
  );
}

export function version3Diary() {
  const { language, currency } = deviceLocale();
  return `
alter table waitingLoads add column shareProvince text;
${languageOfDrafts(language)}
${carriedTerms(currency)}
${weighingsOf('olives', 'olivesKg')}
${weighingsOf('oil', 'oilAmount')}
delete from preferences where key = 'tallies';
${setJson('parkedForm', `json_set(json, '$.fromCalculator', json('true'))`, `json_extract(json, '$.origin') = 'calculator'`)}
`;
}
