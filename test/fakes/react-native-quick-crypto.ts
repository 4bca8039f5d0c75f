import { createHash, webcrypto } from 'node:crypto';

/** The library implements Node's crypto module, so Node's own stands in for it. */
export default {
  createHash,
  subtle: webcrypto.subtle,
  getRandomValues: webcrypto.getRandomValues.bind(webcrypto),
};
