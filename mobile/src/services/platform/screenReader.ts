import { AccessibilityInfo } from 'react-native';

export const announce = (message: string) => AccessibilityInfo.announceForAccessibility(message);

/** Only a web page declares its language; a phone's screen reader follows the phone's. */
export function declareLanguage(_language: string) {}
