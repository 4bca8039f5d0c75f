/** A phone scales text to the owner's setting by itself. */
export const textSize = (points: number): number => points;
