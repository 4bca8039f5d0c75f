import { plural, t } from '@lingui/core/macro';
import Clock from 'lucide/dist/esm/icons/clock.mjs';
import Wallet from 'lucide/dist/esm/icons/wallet.mjs';
import type { ReactNode } from 'react';
import type { ActivityFilter } from '@/journal/activities/filter';
import { readSpending, readTimeTogether } from '@/journal/trends/outlay';
import type { Amount, Outlay } from '@/journal/trends/outlay';
import { joined } from '@/parts/activity/wording';
import { useCurrency } from '@/toolkit/useCurrency';
import { formatDay } from '@/ui/dates';
import { Group } from '@/ui/Group';
import { EmptyState } from '@/ui/states';
import { formatMoney } from '@/wording/money';
import { formatNumber } from '@/wording/numbers';
import { apartFromNamesakes, formatLength, NO_FIGURE } from '../figureWords';
import { Bars } from './Bars';
import type { Bar } from './Bars';
import { Figures } from './Figures';
import { ScopedPage } from './ScopedPage';

const activities = (count: number): string => plural(count, { one: '# activity', other: '# activities' });

interface Props {
  title: string;
  outlay: Outlay;
  format: (amount: number) => string;
}

function Breakdown({ title, outlay, format }: Props): ReactNode {
  const { entries, months, people } = outlay;
  const bar = ({ count, amount }: Amount, most: number, filter: ActivityFilter): Omit<Bar, 'name'> => ({
    value: count ? format(amount) : NO_FIGURE,
    share: amount && amount / most,
    color: 'accent',
    entries: count ? { ...entries, ...filter } : null,
  });
  const busiestMonth = Math.max(...months.map(({ amount }) => amount));
  return (
    <>
      <Group>
        <Figures
          of={title}
          figures={[
            { name: t`Total`, value: format(outlay.amount), color: 'accent', entries },
            { name: t`Average`, value: format(outlay.amount / outlay.count), entries },
            { name: t`Activities`, value: formatNumber(outlay.count), entries },
          ]}
        />
      </Group>
      <Bars
        title={t`By month`}
        atFirst={13}
        items={months}
        barOf={(month) => {
          const day = formatDay(month.from, 'short');
          return {
            name: formatDay(month.from, 'monthAndYear'),
            detail: month.from.endsWith('-01') ? undefined : t`From ${day}`,
            ...bar(month, busiestMonth, { from: month.from, to: month.to }),
          };
        }}
      />
      <Bars
        title={t`By person`}
        footer={t`An activity with several people counts in full for each.`}
        items={people.length === 1 && people[0]!.count === outlay.count ? [] : people}
        barOf={(person) => ({
          name: person.name,
          detail: joined(activities(person.count), apartFromNamesakes(person, people)),
          ...bar(
            person,
            people[0]!.amount,
            entries.contactId ? { contactIds: [person.id] } : { contactId: person.id },
          ),
        })}
      />
    </>
  );
}

export function SpendingScreen(): ReactNode {
  const currency = useCurrency();
  return (
    <ScopedPage title={t`Spending`} read={readSpending}>
      {(outlay) =>
        outlay.count ? (
          <Breakdown title={t`Spending`} outlay={outlay} format={(amount) => formatMoney(amount, currency)} />
        ) : (
          <EmptyState
            icon={Wallet}
            title={t`No costs in this timeframe`}
            message={t`Give an activity a cost, and it is added up here.`}
          />
        )
      }
    </ScopedPage>
  );
}

export function TimeTogetherScreen(): ReactNode {
  return (
    <ScopedPage title={t`Time together`} read={readTimeTogether}>
      {(outlay) =>
        outlay.count ? (
          <Breakdown title={t`Time together`} outlay={outlay} format={formatLength} />
        ) : (
          <EmptyState
            icon={Clock}
            title={t`No durations in this timeframe`}
            message={t`Give an activity a duration, and it is added up here.`}
          />
        )
      }
    </ScopedPage>
  );
}
