import type { ReactNode } from 'react';
import { Page } from '../shell/Page';
import { EraseSetting } from '../unlock/EraseSetting';
import { LockSettings } from '../unlock/LockSettings';
import { DisplaySettings } from './DisplaySettings';

export function SettingsScreen(): ReactNode {
  return (
    <Page title="Settings">
      <DisplaySettings />
      <LockSettings />
      <EraseSetting />
    </Page>
  );
}
