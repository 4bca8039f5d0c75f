import { createContext, use } from 'react';
import type { Owner } from '@/lock/owner';

export interface PinRequest {
  reason: string;
  answer: (owner: Owner | null) => void;
}

export const PinRequestContext = createContext<[PinRequest | null, (request: PinRequest | null) => void]>([
  null,
  () => undefined,
]);

/** Asks for the open journal's PIN. Gives what that allows, or null when the prompt is closed. */
export function useOwner(): (reason: string) => Promise<Owner | null> {
  const [, setRequest] = use(PinRequestContext);
  return (reason) => new Promise((answer) => setRequest({ reason, answer }));
}

/** Asks for the open journal's PIN. `reason` is a sentence, such as "Enter your PIN to export." */
export function usePinCheck(): (reason: string) => Promise<boolean> {
  const askOwner = useOwner();
  return async (reason) => (await askOwner(reason)) !== null;
}
