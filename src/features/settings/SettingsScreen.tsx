import type { ReactNode } from 'react';
import { Group } from '@/ui/Group';
import { ImportRow } from '../import/ImportRow';
import { Page } from '../shell/Page';
import { TagSettings } from '../tags/TagSettings';
import { EraseSetting } from '../unlock/EraseSetting';
import { LockSettings } from '../unlock/LockSettings';
import { DisplaySettings } from './DisplaySettings';

export function SettingsScreen(): ReactNode {
  return (
    <Page title="Settings">
      <Group title="Your data">
        <ImportRow />
      </Group>
      <TagSettings />
      <DisplaySettings />
      <LockSettings />
      <EraseSetting />
    </Page>
  );
}
