import { t } from '@lingui/core/macro';
import ChevronDown from 'lucide/dist/esm/icons/chevron-down.mjs';
import type { ReactNode } from 'react';
import { LANGUAGES } from '@/domain/languages';
import type { Language } from '@/domain/languages';
import { setPreference } from '@/journal/preferences';
import { useAttempt } from '@/toolkit/useAttempt';
import { useJournal, usePreferences } from '@/toolkit/useJournal';
import { Chips } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { MenuChip } from '@/ui/MenuChip';

/* eslint-disable lingui/no-unlocalized-strings -- Each is in its own language, for someone who reads no other. */
const NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  de: 'Deutsch',
  fr: 'Français',
  'pt-BR': 'Português (Brasil)',
  ja: '日本語',
};
/* eslint-enable lingui/no-unlocalized-strings */

export function LanguageSetting(): ReactNode {
  const journal = useJournal();
  const attempt = useAttempt();
  const { language } = usePreferences();
  return (
    <Field
      label={t`Language`}
      hint={language ? t`The Lock screen keeps to the device’s language.` : undefined}
    >
      <Chips>
        <MenuChip
          label={t`Language`}
          icon={ChevronDown}
          options={[
            { value: null, label: t`Same as the device` },
            ...LANGUAGES.map((value) => ({ value, label: NAMES[value] })),
          ]}
          value={language}
          onChange={(value) => attempt(() => setPreference(journal, 'language', value, Date.now()))}
        />
      </Chips>
    </Field>
  );
}
