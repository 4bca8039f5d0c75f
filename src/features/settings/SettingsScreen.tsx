import type { ReactNode } from 'react';
import { Page } from '../shell/Page';
import { DisplaySettings } from './DisplaySettings';

export function SettingsScreen(): ReactNode {
  return (
    <Page title="Settings">
      <DisplaySettings />
    </Page>
  );
}
