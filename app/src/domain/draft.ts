import * as v from 'valibot';

/** A `v.object` with the shape of each field of an editor's draft. It sets no limits: what is typed may be wrong. */
export interface DraftSchema<Draft> {
  entries: { [Name in keyof Draft]-?: v.GenericSchema<unknown, Draft[Name]> };
  /** The name that a field had in an earlier release's drafts. */
  formerNames?: Partial<Record<keyof Draft, string>>;
}

/** Every sound field of a stored draft. One that is missing or misshapen is as the editor would have started it. */
export function restoreDraft<Draft extends object>(
  { entries, formerNames }: DraftSchema<Draft>,
  stored: unknown,
  initial: Draft,
): Draft {
  if (!v.is(v.record(v.string(), v.unknown()), stored)) return initial;
  const draft = { ...initial };
  for (const name in entries) {
    const read = v.safeParse(entries[name], stored[name in stored ? name : (formerNames?.[name] ?? name)]);
    if (read.success) draft[name] = read.output as Draft[typeof name];
  }
  return draft;
}
