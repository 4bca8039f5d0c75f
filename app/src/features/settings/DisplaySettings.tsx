import { t } from '@lingui/core/macro';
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
import { LanguageSetting } from './LanguageSetting';

const appearances = (): Option<Preferences['appearance']>[] => [
  { value: 'system', label: t({ message: 'System', context: 'appearance' }) },
  { value: 'light', label: t({ message: 'Light', context: 'appearance' }) },
  { value: 'dark', label: t({ message: 'Dark', context: 'appearance' }) },
];

const weekStarts = (): Option<Weekday>[] => [
  { value: 6, label: t`Saturday` },
  { value: 0, label: t`Sunday` },
  { value: 1, label: t`Monday` },
];

export function DisplaySettings(): ReactNode {
  const journal = useJournal();
  const attempt = useAttempt();
  const { appearance } = usePreferences();
  return (
    <Group title={t`Display`} padded>
      <Field label={t`Appearance`}>
        <Segmented
          label={t`Appearance`}
          options={appearances()}
          value={appearance}
          onChange={(value) => attempt(() => setPreference(journal, 'appearance', value, Date.now()))}
        />
      </Field>
      <Field label={t`First day of the week`}>
        <Segmented
          label={t`First day of the week`}
          options={weekStarts()}
          value={useWeekStart()}
          onChange={(value) => attempt(() => setPreference(journal, 'weekStartsOn', value, Date.now()))}
        />
      </Field>
      <LanguageSetting />
      <CurrencySetting />
    </Group>
  );
}
