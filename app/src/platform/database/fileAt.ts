/** A file that exists in the browser's storage. */
export async function fileAt(path: string): Promise<FileSystemFileHandle> {
  const names = path.split('/');
  let folder = await navigator.storage.getDirectory();
  for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name);
  return folder.getFileHandle(names.at(-1)!);
}
