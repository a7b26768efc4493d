import { readDraft } from '../src/calculator';
import { draftOf, EURO } from './sharedCases';

/** A saved milling or, with an empty oil, a waiting load, from what was typed for it. */
export function visitOf({ millName = '', date = '2024-11-10', currency = 'EUR', ...texts }) {
  const draft = draftOf({ olives: '500', oil: '80', ...texts });
  const { entry, loadEntry } = readDraft(draft, 'en', EURO);
  return { ...(entry ?? loadEntry), millName, date, currency };
}
