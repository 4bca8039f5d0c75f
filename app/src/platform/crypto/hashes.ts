/** Node's, for the tests and scripts. A phone and a browser each have their own beside this. */
export { hashesOf } from './nodeHashes';
