import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Gone } from '@/toolkit/Loaded';
import { BackUpScreen } from './BackUpScreen';
import { ExportScreen } from './ExportScreen';
import { RestoreScreen } from './RestoreScreen';

/** One route for all three, so that the code they share loads with it and not at launch. */
export function DataScreen(): ReactNode {
  const { task } = useLocalSearchParams<{ task: string }>();
  if (task === 'backup') return <BackUpScreen />;
  if (task === 'restore') return <RestoreScreen />;
  return task === 'export' ? <ExportScreen /> : <Gone />;
}
