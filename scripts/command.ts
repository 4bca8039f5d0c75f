import { spawn } from 'node:child_process';

export interface Outcome {
  ok: boolean;
  output: string;
}

// Compilers and React make much short-lived garbage, which Node's default of 16 MB has it collect too often.
const NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;

/** Runs a shell command to its end, with Expo kept off the network, and collects what it prints. */
export function run(command: string, cwd = '.', variables: Record<string, string> = {}): Promise<Outcome> {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_OPTIONS, ...variables };
  const child = spawn(command, { shell: true, cwd, env, stdio: ['ignore', 'pipe', 'pipe'] });
  const chunks: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk: Buffer) => chunks.push(chunk));
  return new Promise((resolve) => {
    child.on('close', (status) => resolve({ ok: status === 0, output: Buffer.concat(chunks).toString() }));
  });
}
