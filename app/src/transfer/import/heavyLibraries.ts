export * as encoding from '@exodus/bytes/encoding.js';
export { analyse } from 'chardet';
export { default as CRC32 } from 'crc-32';
export { Inflate } from 'fflate';
export { default as ICAL } from 'ical.js';
export { SaxesParser } from 'saxes';
export { findIana, WINDOWS_TO_IANA_MAP } from 'windows-iana';
