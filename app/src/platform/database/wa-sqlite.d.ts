// wa-sqlite ships no types for this file system.
declare module '@journeyapps/wa-sqlite/src/examples/OPFSCoopSyncVFS.js' {
  export type OPFSCoopSyncVFS = SQLiteVFS & {
    lastError: Error | null;
    mapIdToFile: Map<number, { persistentFile?: { isFileLocked: boolean } }>;
    jOpen(name: string, id: number, flags: number, outFlags: DataView): number;
  };
  export const OPFSCoopSyncVFS: new (name: string, wasm: unknown) => OPFSCoopSyncVFS;
}
