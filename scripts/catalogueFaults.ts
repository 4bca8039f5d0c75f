import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';
import type { CompiledMessage } from '@lingui/message-utils/compileMessage';

/** By their ids. */
type Messages = Record<string, { message?: string; translation?: string }>;

/** Each placeholder's name, with the cases of a select, which no language may rename or drop. */
function placeholdersIn(parts: CompiledMessage): string[] {
  return parts.flatMap((part) => {
    if (typeof part === 'string') return [];
    const [name, kind, choices] = part;
    if (!choices || typeof choices !== 'object') return [name];
    const own = kind === 'select' ? Object.keys(choices).map((choice) => `${name}=${choice}`) : [name];
    return [...own, ...Object.values(choices).filter(Array.isArray).flatMap(placeholdersIn)];
  });
}

const signatureOf = (message: string): string =>
  [...new Set(placeholdersIn(compileMessageOrThrow(message)))].sort().join();

function faultOf(message: string, translation: string | undefined): string | undefined {
  if (!translation) return 'missing';
  try {
    return signatureOf(translation) === signatureOf(message) ? undefined : 'placeholders differ';
  } catch {
    return 'not valid ICU';
  }
}

/** How a catalogue departs from the messages of the source. */
export function catalogueFaults(source: Messages, catalogue: Messages): string[] {
  const wrong = Object.entries(source).flatMap(([id, { message = id }]) => {
    const fault = faultOf(message, catalogue[id]?.translation);
    return fault ? `${fault}: ${message}` : [];
  });
  const unused = Object.entries(catalogue).filter(([id]) => !(id in source));
  return [...wrong, ...unused.map(([, { message }]) => `unused: ${message}`)];
}
