import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { Page } from '@/toolkit/Page';
import { useIsExample } from '@/toolkit/useLock';
import { Later } from '@/ui/Later';
import { DataSettings } from '../backup/DataSettings';
import { ImportRow } from '../import/ImportRow';
import { TagSettings } from '../tags/TagSettings';
import { EraseSetting } from '../unlock/EraseSetting';
import { EvictionSetting } from '../unlock/EvictionSetting';
import { LockSettings } from '../unlock/LockSettings';
import { AboutSetting } from './about/AboutSetting';
import { DisplaySettings } from './DisplaySettings';
import { ExampleSetting } from './ExampleSetting';

export function SettingsScreen(): ReactNode {
  const isExample = useIsExample();
  return (
    <Page title={t`Settings`}>
      {isExample ? (
        <ExampleSetting />
      ) : (
        <>
          <EvictionSetting />
          <DataSettings>
            <ImportRow />
          </DataSettings>
        </>
      )}
      <TagSettings />
      <DisplaySettings />
      <Later>
        <LockSettings />
        <AboutSetting />
        {!isExample && <EraseSetting />}
      </Later>
    </Page>
  );
}
