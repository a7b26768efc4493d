// A browser reports no font scale; its text size setting applies to rem units instead.
// React Native for Web passes those through, though React Native's types know only numbers.
export const textSize = (points: number) => `${points / 16}rem` as unknown as number;

export const useTextWidth = textSize;
