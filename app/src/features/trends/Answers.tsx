import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Ellipsis from 'lucide/dist/esm/icons/ellipsis.mjs';
import EqualApproximately from 'lucide/dist/esm/icons/equal-approximately.mjs';
import TrendingDown from 'lucide/dist/esm/icons/trending-down.mjs';
import TrendingUp from 'lucide/dist/esm/icons/trending-up.mjs';
import UserRound from 'lucide/dist/esm/icons/user-round.mjs';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { FEWEST_RANKED } from '@/domain/trends/bestMatch';
import type { Finding } from '@/domain/trends/findings';
import { CHARTS } from '@/domain/trends/totals';
import type { Chart, Period } from '@/domain/trends/totals';
import type { Trends } from '@/domain/trends/trends';
import type { ScopedTrends } from '@/journal/trends/charts';
import type { Ranking } from '@/journal/trends/ranking';
import { KINDS_IN, ratedIn } from '@/journal/trends/scope';
import { useShowEntries } from '@/parts/activity/selection';
import { routes } from '@/toolkit/routes';
import { usePreferences } from '@/toolkit/useJournal';
import { Box } from '@/ui/elements';
import { Icon } from '@/ui/Icon';
import type { IconShape } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { asParagraph } from '@/wording/lists';
import { frequencyAnswer, matchAnswer, ratingAnswer } from './answerWords';
import type { Answer } from './answerWords';
import { CHART_COLORS } from './figureWords';
import { spanName } from './periodNames';

interface RowProps extends Answer {
  icon: IconShape;
  color: 'date' | 'sex' | 'accent';
  onPress: (() => void) | undefined;
}

function AnswerRow({ headline, figures, icon, color, onPress }: RowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      <Box style={[styles.disc, styles[color]]}>
        <Icon shape={icon} size={18} color={color} />
      </Box>
      <Box style={styles.texts}>
        <Text variant="detail" strong>
          {headline}
        </Text>
        <Text variant="caption" color="muted">
          {asParagraph(figures)}
        </Text>
      </Box>
    </>
  );
  return (
    <Box role="listitem" accessible={!onPress} style={!onPress && styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        content
      )}
    </Box>
  );
}

function iconOf(finding: Finding<unknown>): IconShape {
  if (finding.verdict === 'changed') return finding.direction === 'up' ? TrendingUp : TrendingDown;
  return finding.verdict === 'unchanged' ? EqualApproximately : Ellipsis;
}

/** The days whose entries an answer counts. After a stop there are none, so it is the time before. */
function periodBehind(trends: Trends, chart: Chart): Period | null {
  const { finding } = trends[chart];
  if (finding.verdict === 'nothing') return null;
  const change = finding.verdict === 'changed' ? finding : finding.verdict === 'unchanged' && finding.lean;
  if (!change) return trends.recorded;
  const { from, to } = change.later.count ? change.later : change.earlier;
  return { from, to };
}

function ChartAnswer({ trends, chart }: { trends: ScopedTrends; chart: Chart }): ReactNode {
  const showEntries = useShowEntries();
  const period = periodBehind(trends, chart);
  const scope = period === trends.recorded ? trends.scope : { ...trends.scope, ...period };
  const entries = chart === 'dates' ? ratedIn(scope, chart) : { ...scope, kinds: KINDS_IN.sex };
  return (
    <AnswerRow
      {...(chart === 'dates' ? ratingAnswer(trends) : frequencyAnswer(trends))}
      icon={iconOf(trends[chart].finding)}
      color={CHART_COLORS[chart]}
      onPress={period ? () => showEntries(spanName(period), entries) : undefined}
    />
  );
}

const MatchAnswer = memo(function MatchAnswer({ matches }: { matches: Ranking }) {
  const [only, tied] = matches.best;
  const open = only && !tied ? () => router.navigate(routes.contact(only.id)) : undefined;
  return <AnswerRow {...matchAnswer(matches)} icon={UserRound} color="accent" onPress={open} />;
});

/** Until there is a chart, its empty state says what to do, and an answer would only say so again. */
function isWorthSaying(trends: Trends, chart: Chart): boolean {
  const [{ verdict }, lastDay] = [trends[chart].finding, trends.lastDays[chart]];
  if (!lastDay) return false;
  const hasChart = trends.dates.enough || trends.sex.enough;
  return hasChart || verdict === 'changed' || verdict === 'unchanged' || lastDay < trends.span.from;
}

export function Answers({ trends, matches }: { trends: ScopedTrends; matches: Ranking }): ReactNode {
  const styles = useStyles();
  const hasMatch = !usePreferences().hideRanking && matches.ranking.length >= FEWEST_RANKED;
  const charts = CHARTS.filter((chart) => isWorthSaying(trends, chart));
  if (charts.length === 0 && !hasMatch) return null;
  return (
    <Box role="list" aria-label={t`Answers`} style={styles.list}>
      {charts.map((chart) => (
        <ChartAnswer key={chart} trends={trends} chart={chart} />
      ))}
      {hasMatch && <MatchAnswer matches={matches} />}
    </Box>
  );
}

const useStyles = makeStyles((colors) => ({
  list: {
    marginBottom: -space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  disc: { padding: 7, borderRadius: radius.full },
  date: { backgroundColor: colors.dateTint },
  sex: { backgroundColor: colors.sexTint },
  accent: { backgroundColor: colors.accentTint },
  texts: { flex: 1 },
}));
