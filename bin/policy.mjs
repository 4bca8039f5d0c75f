/** The content security policy: the app can load from, and send to, no origin but its own. */
export const POLICY = [
  "default-src 'self'",
  "script-src 'self' 'wasm-unsafe-eval'",
  // React Native for Web writes its styles into the page.
  "style-src 'self' 'unsafe-inline'",
  // Photos and charts are decoded from bytes that the page already holds.
  "img-src 'self' blob: data:",
  "connect-src 'self' blob: data:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');
