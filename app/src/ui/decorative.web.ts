/** The page's style sheet draws them, so that they are no part of a control's text or of a copied selection. */
export const decorative = (letters: string): object => ({ 'data-letters': letters });
