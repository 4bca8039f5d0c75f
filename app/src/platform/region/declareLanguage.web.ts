/** For screen readers, hyphenation, and the shapes of Japanese characters. */
export function declareLanguage(language: string): void {
  document.documentElement.lang = language;
}
