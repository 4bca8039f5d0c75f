// Browsers and Node have all of Intl.
export {};
