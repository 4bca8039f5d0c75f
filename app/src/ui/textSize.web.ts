/** In rem, so that text follows the browser's font size. React Native's types know only numbers. */
export const textSize = (points: number): number => `${points / 16}rem` as unknown as number;
