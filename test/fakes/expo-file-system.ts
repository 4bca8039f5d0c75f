import * as fs from 'node:fs';
import * as path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { device } from '../support/device';

export const FileMode = { ReadWrite: 'rw', ReadOnly: 'r' };

type CreateOptions = { intermediates?: boolean; overwrite?: boolean; idempotent?: boolean };

export const coded = (code: string, message: string) => Object.assign(new Error(message), { code });

const onAndroid = () => process.env.EXPO_OS === 'android';

/** Android lends what is outside the app under a URI that has no path. */
export const outsideUri = (file: string) =>
  onAndroid() ? `content://provider/document/${Buffer.from(file).toString('hex')}` : pathToFileURL(file).href;

export const pathOf = (uri: string) =>
  uri.startsWith('content:') ? Buffer.from(path.basename(uri), 'hex').toString() : fileURLToPath(uri);

/** Real files in the device's folder. As in the library, whatever is missing or in the way is an error. */
abstract class Entry {
  protected path: string;
  protected lent: boolean;

  constructor(first: string | Entry, ...rest: string[]) {
    this.lent = typeof first === 'string' ? first.startsWith('content:') : first.lent;
    if (this.lent && rest.length > 0) throw new Error('Invalid URI');
    this.path = path.resolve(typeof first === 'string' ? pathOf(first) : first.path, ...rest);
  }
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get name() {
    return path.basename(this.path);
  }
  get parentDirectory() {
    return new Directory(this, '..');
  }
  protected get stats() {
    return fs.statSync(this.path, { throwIfNoEntry: false });
  }
  /** A cloud drive streams its files: they cannot seek, and have no size. */
  protected get piped() {
    return this.lent && device.chosenFile?.inCloud;
  }
  rename(name: string) {
    fs.renameSync(this.path, (this.path = path.resolve(this.path, '..', name)));
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
  copySync(to: Entry, { overwrite = false } = {}) {
    const target = to instanceof Directory && to.exists ? path.join(to.path, this.name) : to.path;
    fs.accessSync(path.dirname(target));
    if (!overwrite && fs.existsSync(target))
      throw coded(
        onAndroid() ? 'ERR_DESTINATION_ALREADY_EXISTS' : 'ERR_UNEXPECTED',
        'Destination already exists',
      );
    if (device.writeError) throw new Error(device.writeError);
    // The library copies as many bytes as the source says it has, and calls that success.
    if (this.piped) fs.writeFileSync(target, '');
    else fs.cpSync(this.path, target, { recursive: true });
    return target;
  }
  moveSync(to: Entry, options?) {
    const target = this.copySync(to, options);
    this.delete();
    this.path = target;
  }
  async copy(to: Entry, options?) {
    this.copySync(to, options);
  }
  async move(to: Entry, options?) {
    this.moveSync(to, options);
  }
  protected makeRoom({ intermediates, overwrite }: CreateOptions) {
    if (overwrite && this.stats) this.delete();
    if (intermediates) fs.mkdirSync(path.dirname(this.path), { recursive: true });
  }
}

export class Directory extends Entry {
  static async pickDirectoryAsync() {
    if (!device.picksFolder)
      throw coded(
        onAndroid() ? 'ERR_PICKER_CANCELLED' : 'ERR_FILE_PICKING_CANCELLED',
        'Cancelled by the user',
      );
    return new Directory(outsideUri(path.join(device.folder, 'saved')));
  }
  get uri() {
    return pathToFileURL(this.path + path.sep).href;
  }
  get exists() {
    return this.stats?.isDirectory() ?? false;
  }
  create(options: CreateOptions = {}) {
    if (options.idempotent && this.exists) return;
    this.makeRoom(options);
    fs.mkdirSync(this.path);
  }
  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => (entry.isDirectory() ? new Directory(this, entry.name) : new File(this, entry.name)));
  }
}

export class File extends Entry {
  get exists() {
    return this.stats?.isFile() ?? false;
  }
  get size() {
    return this.piped ? 0 : (this.stats?.size ?? 0);
  }
  create(options: CreateOptions = {}) {
    this.makeRoom(options);
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }
  write(content: string | Uint8Array, { append = false, encoding = 'utf8' as BufferEncoding } = {}) {
    fs.writeFileSync(this.path, content, { flag: append ? 'a' : 'w', encoding });
  }
  bytesSync() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  async bytes() {
    return this.bytesSync();
  }
  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }
  async base64() {
    return fs.readFileSync(this.path, 'base64');
  }
  open(mode = FileMode.ReadWrite) {
    if (this.piped) throw new Error('lseek failed: ESPIPE (Illegal seek)');
    const descriptor = fs.openSync(this.path, mode === FileMode.ReadOnly ? 'r' : 'r+');
    return {
      offset: 0,
      get size() {
        return fs.fstatSync(descriptor).size;
      },
      readBytes(length: number) {
        const bytes = new Uint8Array(length);
        const count = fs.readSync(descriptor, bytes, 0, length, this.offset);
        this.offset += count;
        return bytes.slice(0, count);
      },
      writeBytes(bytes: Uint8Array) {
        this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

export const Paths = {
  get document() {
    return new Directory(pathToFileURL(device.folder).href, 'documents');
  },
  get cache() {
    return new Directory(pathToFileURL(device.folder).href, 'cache');
  },
};
