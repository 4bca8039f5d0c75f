import type { ReactNode } from 'react';
import type { Weekday } from '@/domain/time';
import { setPreference } from '@/journal/preferences';
import type { Preferences } from '@/journal/preferences';
import { Field } from '@/ui/Field';
import { Group } from '@/ui/Group';
import { Segmented } from '@/ui/Segmented';
import type { Option } from '@/ui/Segmented';
import { useAttempt } from '@/toolkit/useAttempt';
import { useJournal, usePreferences, useWeekStart } from '@/toolkit/useJournal';
import { CurrencySetting } from './CurrencySetting';

const APPEARANCES: Option<Preferences['appearance']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const WEEK_STARTS: Option<Weekday>[] = [
  { value: 6, label: 'Saturday' },
  { value: 0, label: 'Sunday' },
  { value: 1, label: 'Monday' },
];

export function DisplaySettings(): ReactNode {
  const journal = useJournal();
  const attempt = useAttempt();
  const { appearance } = usePreferences();
  return (
    <Group title="Display" padded>
      <Field label="Appearance">
        <Segmented
          label="Appearance"
          options={APPEARANCES}
          value={appearance}
          onChange={(value) => attempt(() => setPreference(journal, 'appearance', value, Date.now()))}
        />
      </Field>
      <Field label="First day of the week">
        <Segmented
          label="First day of the week"
          options={WEEK_STARTS}
          value={useWeekStart()}
          onChange={(value) => attempt(() => setPreference(journal, 'weekStartsOn', value, Date.now()))}
        />
      </Field>
      <CurrencySetting />
    </Group>
  );
}
