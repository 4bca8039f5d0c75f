// A phone has every screen in its one bundle.

export const loadFirstScreen = async (): Promise<void> => undefined;

export const loadOtherScreens = async (): Promise<void> => undefined;
