import { Refusal } from '@/domain/failure';

/** A PIN was not checked, because a wait is running. */
export class Waiting extends Refusal {}

export function waitMessage(seconds: number): string {
  const whole = Math.ceil(seconds);
  const parts = [whole >= 60 && `${Math.floor(whole / 60)} min`, whole % 60 > 0 && `${whole % 60} s`];
  return `Too many tries. Wait ${parts.filter(Boolean).join(' ')}.`;
}
