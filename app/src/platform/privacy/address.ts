/** A phone shows no address, and a link that comes while the app is locked reaches no router. */
export const keepAddressAtHome = (): (() => void) => () => undefined;
