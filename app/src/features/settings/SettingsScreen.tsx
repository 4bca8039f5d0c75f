import type { ReactNode } from 'react';
import { DataSettings } from '../backup/DataSettings';
import { ImportRow } from '../import/ImportRow';
import { Page } from '@/toolkit/Page';
import { TagSettings } from '../tags/TagSettings';
import { EraseSetting } from '../unlock/EraseSetting';
import { LockSettings } from '../unlock/LockSettings';
import { DisplaySettings } from './DisplaySettings';

export function SettingsScreen(): ReactNode {
  return (
    <Page title="Settings">
      <DataSettings>
        <ImportRow />
      </DataSettings>
      <TagSettings />
      <DisplaySettings />
      <LockSettings />
      <EraseSetting />
    </Page>
  );
}
