import { useWindowDimensions } from 'react-native';

/** A font size or line height. The phone itself scales these by the user's text size. */
export const textSize = (points: number) => points;

/** A width that has to grow with the user's text size. */
export const useTextWidth = (points: number) => points * useWindowDimensions().fontScale;
