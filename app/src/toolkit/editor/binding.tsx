import { useStore } from '@tanstack/react-form';
import type { ComponentProps, ReactNode } from 'react';
import { TextField } from '@/ui/TextField';
import type { Editor } from './useEditor';

export interface Bound<Value> {
  value: Value;
  /** None until the first Save, and kept up to date from then on. */
  problem: string | undefined;
  onChange: (value: Value) => void;
}

/** One field of the draft. The caller is drawn again only when that field's value or problem changes. */
export function useDraftField<Draft, Name extends keyof Draft & string>(
  editor: Editor<Draft>,
  name: Name,
): Bound<Draft[Name]> {
  // Not by useField, whose every mounting and unmounting has the form work all of its fields out again.
  return {
    value: useDraft(editor, (draft) => draft[name]),
    problem: useStore(editor.form.store, (state) => state.fieldMeta[name]?.errorMap.onDynamic),
    onChange: (changed) => editor.change({ [name]: changed } as never),
  };
}

/** Something worked out from the draft. It is compared by identity, so `select` must not build an object. */
export const useDraft = <Draft, T>(editor: Editor<Draft>, select: (draft: Draft) => T): T =>
  useStore(editor.form.store, (state) => select(state.values));

interface DraftFieldProps<Draft, Name extends keyof Draft> {
  editor: Editor<Draft>;
  name: Name;
  children: (field: Bound<Draft[Name]>) => ReactNode;
}

/** `useDraftField` for a control that has no component of its own. */
export const DraftField = <Draft, Name extends keyof Draft & string>({
  editor,
  name,
  children,
}: DraftFieldProps<Draft, Name>): ReactNode => children(useDraftField(editor, name));

type TextName<Draft> = { [Name in keyof Draft]: string extends Draft[Name] ? Name : never }[keyof Draft];

interface DraftTextProps<Draft> extends ComponentProps<typeof TextField> {
  editor: Editor<Draft>;
  name: TextName<Draft> & string;
}

export function DraftText<Draft>({ editor, name, ...rest }: DraftTextProps<Draft>): ReactNode {
  const { value, problem, onChange } = useDraftField(editor, name) as unknown as Bound<string>;
  return <TextField {...rest} value={value} problem={problem} onChangeText={onChange} />;
}
