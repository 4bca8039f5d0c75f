import * as v from 'valibot';

export const BACK_UP_DRAFT = v.object({
  passphrase: v.optional(v.string(), ''),
  repeat: v.optional(v.string(), ''),
  keepsPassphrase: v.optional(v.boolean(), false),
  /** A backup that was made, while it is not known whether its file was kept. */
  unconfirmed: v.optional(v.nullable(v.object({ name: v.string(), madeAt: v.number() })), null),
});

export type BackUpDraft = v.InferOutput<typeof BACK_UP_DRAFT>;
