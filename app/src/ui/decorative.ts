/** Props for a Text whose letters are a picture, such as initials. */
export const decorative = (letters: string): object => ({ children: letters });
