import { t } from '@lingui/core/macro';
import { createContext, use, useCallback, useState } from 'react';
import type { ReactNode } from 'react';
import { Button } from './Button';
import { OverlayHost } from './Overlay';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Question {
  title: string;
  message?: string;
  /** The button that says yes, named for what it does. */
  action: string;
  cancel?: string;
  destructive?: boolean;
}

export const DISCARD: Question = {
  get title() {
    return t`Discard your changes?`;
  },
  get message() {
    return t`They have not been saved.`;
  },
  get action() {
    return t`Discard`;
  },
  get cancel() {
    return t`Keep editing`;
  },
  destructive: true,
};

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm>(() => Promise.resolve(false));

export const useConfirm = (): Confirm => use(ConfirmContext);

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [asked, setAsked] = useState<(Question & { answer: (yes: boolean) => void }) | null>(null);
  const confirm = useCallback<Confirm>(
    (question) => new Promise((answer) => setAsked({ ...question, answer })),
    [],
  );

  function close(yes: boolean): void {
    setAsked(null);
    asked?.answer(yes);
  }

  // The host is inside the context, so that a sheet's content can ask too.
  return (
    <ConfirmContext value={confirm}>
      <OverlayHost>
        {children}
        {asked && (
          <Sheet title={asked.title} onClose={() => close(false)}>
            {asked.message ? <Text color="muted">{asked.message}</Text> : null}
            <Button
              label={asked.action}
              look={asked.destructive ? 'danger' : 'primary'}
              onPress={() => close(true)}
            />
            <Button label={asked.cancel ?? t`Cancel`} look="neutral" onPress={() => close(false)} />
          </Sheet>
        )}
      </OverlayHost>
    </ConfirmContext>
  );
}
