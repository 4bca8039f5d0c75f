import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Difference } from '@/journal/merge/differences';
import { Button } from '@/ui/Button';
import { Group } from '@/ui/Group';
import { ChoiceRow } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { useFirstFew } from '@/ui/useFirstFew';
import { describeDifference } from './describeDifference';

interface Props {
  differences: Difference[];
  preferred: ReadonlySet<string>;
  disabled: boolean;
  onChange: (preferred: ReadonlySet<string>) => void;
}

/** The records that were edited here after the backup, each of which the owner may take back. */
export function Differences({ differences, preferred, disabled, onChange }: Props): ReactNode {
  const [shown, more] = useFirstFew(differences);
  if (differences.length === 0) return null;
  const areAllTicked = preferred.size === differences.length;

  function toggle(id: string): void {
    const next = new Set(preferred);
    if (!next.delete(id)) next.add(id);
    onChange(next);
  }

  return (
    <Group title={t`Different in the backup`}>
      <Text variant="detail" color="muted" style={styles.help}>
        {t`These stay as they are here. Tick any to take the backup’s version, shown after the arrow.`}
      </Text>
      {shown.map((difference) => (
        <ChoiceRow
          key={difference.id}
          role="checkbox"
          {...describeDifference(difference)}
          checked={preferred.has(difference.id)}
          disabled={disabled}
          onPress={() => toggle(difference.id)}
        />
      ))}
      {more}
      {differences.length > 2 && (
        <Button
          label={areAllTicked ? t`Untick all` : t`Tick all`}
          look="plain"
          disabled={disabled}
          onPress={() => onChange(new Set(areAllTicked ? [] : differences.map(({ id }) => id)))}
        />
      )}
    </Group>
  );
}

const styles = StyleSheet.create({ help: { paddingHorizontal: space.lg, paddingVertical: space.md } });
