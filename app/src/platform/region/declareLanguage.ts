/** A phone's screen reader goes by the system's language, so there is nothing to tell it. */
export const declareLanguage: (language: string) => void = () => undefined;
