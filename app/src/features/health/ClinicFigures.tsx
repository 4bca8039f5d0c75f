import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Maximize from 'lucide/dist/esm/icons/maximize-2.mjs';
import type { ReactNode } from 'react';
import { dayOf } from '@/domain/time';
import type { Health } from '@/journal/health/history';
import { Box } from '@/ui/elements';
import { Group } from '@/ui/Group';
import { Later } from '@/ui/Later';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { routes } from '@/toolkit/routes';
import { useNow } from '@/toolkit/useNow';
import { coverFigures, headlineFigures, lastFigures, methodFigures } from './figures';
import type { Figure } from './figures';
import { LookBackPicker } from './LookBackPicker';
import { useShowCounted } from './useShowCounted';

function Tiles({ figures }: { figures: [Figure, ...Figure[]] }): ReactNode {
  const styles = useStyles();
  const showEntries = useShowCounted();
  return (
    <Box style={styles.block}>
      <Box style={styles.tiles}>
        {figures.map(({ label, value, ids }) => (
          <Touchable key={label} onPress={() => showEntries(label, ids)} style={styles.tile}>
            <Text variant="detail">{label}</Text>
            <Text variant="display" color="accent">
              {value}
            </Text>
          </Touchable>
        ))}
      </Box>
      {figures[0].detail && (
        <Text variant="caption" color="muted">
          {figures[0].detail}
        </Text>
      )}
    </Box>
  );
}

/** What a clinic asks, over the look-back that the owner chose. */
export function ClinicFigures({ period, history }: Omit<Health, 'tests'>): ReactNode {
  const styles = useStyles();
  const today = dayOf(useNow());
  const showEntries = useShowCounted();
  const rowOf = ({ label, value, detail, ids }: Figure): ReactNode => (
    <Row
      key={label}
      title={label}
      value={value}
      detail={detail}
      onPress={ids.length > 0 ? () => showEntries(label, ids) : undefined}
    />
  );
  const hasSex = history.all.lastDay !== null;

  return (
    <>
      <Group title={t`For a clinic visit`}>
        <Box style={styles.block}>
          <LookBackPicker period={period} preference="clinicLookBack" />
        </Box>
        {hasSex ? (
          <Tiles figures={headlineFigures(history)} />
        ) : (
          <Row title={t`No sex with a partner is recorded in this time.`} color="muted" />
        )}
        {hasSex && lastFigures(history, today).map(rowOf)}
        {hasSex && (
          <Row
            icon={Maximize}
            color="accent"
            title={t`Show large, with no names`}
            trailing={null}
            onPress={() => router.navigate(routes.deskView)}
          />
        )}
      </Group>
      <Later>
        {hasSex && (
          <Group
            title={t({ message: 'Barriers', comment: 'Condoms and the like' })}
            footer={t`A barrier is a condom or the like. Protection by other methods alone, such as the pill or PrEP, counts as without one.`}
          >
            {coverFigures(history).map(rowOf)}
          </Group>
        )}
        {history.otherMethods.length > 0 && (
          <Group title={t`Other methods`}>{methodFigures(history.otherMethods).map(rowOf)}</Group>
        )}
      </Later>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  block: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    padding: space.md,
    borderRadius: radius.sm,
    backgroundColor: colors.ground,
  },
}));
