import { randomUUID } from 'node:crypto';
import { jpegFrame, shownSize } from '../support/pictures';
import { File, Paths } from './expo-file-system';

export const SaveFormat = { JPEG: 'jpeg' };

/** As in the library: upright once loaded, holding only pixels, and saved as a plain file in the cache. */
class ImageRef {
  width: number;
  height: number;
  released = false;

  constructor({ width, height }) {
    this.width = width;
    this.height = height;
  }
  async saveAsync() {
    if (this.released) throw new Error('Cannot use shared object that was already released');
    const file = new File(Paths.cache, 'ImageManipulator', `${randomUUID()}.jpg`);
    file.create({ intermediates: true });
    file.write(jpegFrame(this.width, this.height));
    return { uri: file.uri, width: this.width, height: this.height };
  }
  release() {
    this.released = true;
  }
}

export const ImageManipulator = {
  manipulate(source: string | ImageRef) {
    if (typeof source !== 'string' && source.released) throw new Error('The image was already released');
    let resized: { width: number; height: number } | undefined;
    return {
      resize(size) {
        resized = size;
        return this;
      },
      async renderAsync() {
        const loaded = typeof source === 'string' ? shownSize(await new File(source).bytes()) : source;
        return new ImageRef(resized ?? loaded);
      },
      release() {},
    };
  },
};
