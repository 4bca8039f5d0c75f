import { i18n } from '@lingui/core';
import { Fragment, useEffect, useState, useSyncExternalStore } from 'react';
import type { ReactNode } from 'react';
import { languageAmong } from '@/domain/languages';
import type { Language } from '@/domain/languages';
import { declareLanguage } from '@/platform/region/declareLanguage';
import { region, watchRegion } from '@/platform/region/region';
import { loadLanguage } from '@/wording/switchLanguage';

interface Props {
  /** Null follows the device. */
  choice: Language | null;
  children: ReactNode;
}

/**
 * Sets the app's language, and shows nothing before it is set. So the Lock screen is never seen in the language of
 * the journal that was open.
 */
export function InLanguage({ choice, children }: Props): ReactNode {
  const { locale, languages } = useSyncExternalStore(watchRegion, region);
  const language = choice ?? languageAmong(languages);
  const [isSet, setIsSet] = useState(i18n.locale === language);

  useEffect(() => {
    let isWanted = true;
    void loadLanguage(language, locale)
      // English is in the code, so it is there even when a browser cannot fetch a catalogue.
      .catch(() => loadLanguage('en', locale))
      .then((switchOver) => {
        if (!isWanted) return;
        switchOver();
        declareLanguage(i18n.locale);
        setIsSet(true);
      });
    return () => void (isWanted = false);
  }, [language, locale]);

  return isSet && children;
}

const watchLanguage = (listener: () => void): (() => void) => i18n.on('change', listener);

/** The caller is drawn again when it changes. */
export const useLanguage = (): string => useSyncExternalStore(watchLanguage, () => i18n.locale);

/** Draws its children afresh when the language changes, since a message is looked up as it is drawn. */
export function Reworded({ children }: { children: ReactNode }): ReactNode {
  return <Fragment key={useLanguage()}>{children}</Fragment>;
}
