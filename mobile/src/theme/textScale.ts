import { useWindowDimensions } from 'react-native';

/** A font size or line height. The phone itself scales these by the user's text size. */
export const textSize = (points: number) => points;

/** The user's text size, for the widths that have to grow with it. */
export const useTextScale = () => useWindowDimensions().fontScale;
