import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import AudioLines from 'lucide/dist/esm/icons/audio-lines.mjs';
import CalendarRange from 'lucide/dist/esm/icons/calendar-range.mjs';
import Clock from 'lucide/dist/esm/icons/clock.mjs';
import Signpost from 'lucide/dist/esm/icons/signpost.mjs';
import Star from 'lucide/dist/esm/icons/star.mjs';
import Wallet from 'lucide/dist/esm/icons/wallet.mjs';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { costOf } from '@/domain/trends/totals';
import type { ScopedTrends } from '@/journal/trends/charts';
import { routes } from '@/toolkit/routes';
import { useCurrency } from '@/toolkit/useCurrency';
import { Box } from '@/ui/elements';
import { Icon } from '@/ui/Icon';
import type { IconShape } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { formatMoney } from '@/wording/money';
import { formatLength } from './figureWords';

interface TileProps {
  title: string;
  detail: string;
  icon: IconShape;
  route: string;
}

const Tile = memo(function Tile({ title, detail, icon, route }: TileProps) {
  const styles = useStyles();
  return (
    <Touchable onPress={() => router.navigate(route)} style={styles.tile}>
      <Icon shape={icon} color="accent" />
      <Text variant="detail" strong style={styles.title}>
        {title}
      </Text>
      <Text variant="caption" color="muted">
        {detail}
      </Text>
    </Touchable>
  );
});

/** Those that have something to show. */
export function FurtherPages({
  trends: { total, scope },
  severalPeople,
}: {
  trends: ScopedTrends;
  severalPeople: boolean;
}): ReactNode {
  const currency = useCurrency();
  const withPeople = !scope.solo && total.dates + total.sex > 0;
  return (
    <Box style={useStyles().tiles}>
      <Tile title={t`Rhythm`} detail={t`Gaps, days and hours`} icon={AudioLines} route={routes.rhythm} />
      {total.ratedDates + total.ratedSex > 0 && (
        <Tile
          title={t`What goes with it`}
          detail={t`Tags, places and more`}
          icon={Star}
          route={routes.standouts}
        />
      )}
      {withPeople && severalPeople && !scope.contactId && (
        <Tile
          title={t`Where you met`}
          detail={t`First and second dates`}
          icon={Signpost}
          route={routes.sources}
        />
      )}
      {total.costed > 0 && (
        <Tile
          title={t`Spending`}
          detail={formatMoney(costOf(total), currency)}
          icon={Wallet}
          route={routes.spending}
        />
      )}
      {withPeople && total.timed > 0 && (
        <Tile
          title={t`Time together`}
          detail={formatLength(total.minutes)}
          icon={Clock}
          route={routes.timeTogether}
        />
      )}
      <Tile title={t`Your year`} detail={t`In one picture`} icon={CalendarRange} route={routes.year} />
    </Box>
  );
}

const useStyles = makeStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  tile: {
    flexGrow: 1,
    flexBasis: 150,
    padding: space.md,
    paddingLeft: space.lg,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  title: { marginTop: 6 },
}));
