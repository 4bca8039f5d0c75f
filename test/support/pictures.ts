const segment = (marker: number, body: Buffer) =>
  Buffer.concat([Buffer.from([0xff, marker, (body.length + 2) >> 8, (body.length + 2) & 0xff]), body]);

export const LOCATION = 'A street in Lisbon';

/** What a camera held on its side writes: the tag for a quarter turn clockwise, and where it was. */
function exif() {
  const entry = (tag: number, type: number, count: number, value: number) => {
    const bytes = Buffer.alloc(12);
    bytes.writeUInt16LE(tag);
    bytes.writeUInt16LE(type, 2);
    bytes.writeUInt32LE(count, 4);
    bytes.writeUInt32LE(value, 8);
    return bytes;
  };
  const directory = (...entries: Buffer[]) => [Buffer.from([entries.length, 0]), ...entries, Buffer.alloc(4)];
  const area = Buffer.from(`ASCII\0\0\0${LOCATION}`);
  const rationals = Buffer.from(new Uint32Array([38, 1, 42, 1, 50, 1]).buffer);
  return segment(
    0xe1,
    Buffer.concat([
      Buffer.from('Exif\0\0II*\0\x08\0\0\0'),
      ...directory(entry(0x0112, 3, 1, 6), entry(0x8825, 4, 1, 38)),
      ...directory(entry(1, 2, 2, 0x4e), entry(2, 5, 3, 80), entry(0x1c, 7, area.length, 104)),
      rationals,
      area,
    ]),
  );
}

export const takenSideways = (jpeg: Uint8Array) =>
  Buffer.concat([jpeg.subarray(0, 2), exif(), jpeg.subarray(2)]);

/** A JPEG's frame with no pixels in it, which is as much as the faked phone reads. */
export function jpegFrame(width: number, height: number) {
  const frame = Buffer.from([8, height >> 8, height & 0xff, width >> 8, width & 0xff, 1, 1, 0x11, 0]);
  return Buffer.concat([Buffer.from([0xff, 0xd8]), segment(0xc0, frame), Buffer.from([0xff, 0xd9])]);
}

/** The size at which a JPEG or a PNG is shown. Throws on anything else. */
export function shownSize(picture: Uint8Array) {
  const bytes = Buffer.from(picture);
  if (bytes.toString('latin1', 1, 4) === 'PNG') {
    return { width: bytes.readUInt32BE(16), height: bytes.readUInt32BE(20) };
  }
  if (bytes.readUInt16BE(0) !== 0xffd8) throw new Error('Loading bitmap failed');
  let at = 2;
  while (![0xc0, 0xc2].includes(bytes[at + 1])) at += 2 + bytes.readUInt16BE(at + 2);
  const [height, width] = [bytes.readUInt16BE(at + 5), bytes.readUInt16BE(at + 7)];
  return bytes.includes(exif()) ? { width: height, height: width } : { width, height };
}
