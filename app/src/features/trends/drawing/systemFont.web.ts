const fontFamily = "-apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";

/** As the rest of the page has it. The browser finds another font for any letter that these lack. */
export const SYSTEM_FONT = fontFamily;
