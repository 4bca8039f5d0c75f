import { METHODS } from './health';
import { nameKey } from './text';

/** With one more, unless it is empty or there already. One that the app knows takes the app's spelling. */
export function withMethod(methods: string[], typed: string): string[] {
  const isSame = (method: string): boolean => nameKey(method) === nameKey(typed);
  return !typed.trim() || methods.some(isSame) ? methods : [...methods, METHODS.find(isSame) ?? typed.trim()];
}
