import { Platform } from 'react-native';

const SHEET_CLOSING_MS = 600;

/** iOS drops, with no error, whatever is presented while a picker or a dialog is still closing. */
export async function letSheetClose() {
  if (Platform.OS === 'ios') await new Promise((resume) => setTimeout(resume, SHEET_CLOSING_MS));
}
