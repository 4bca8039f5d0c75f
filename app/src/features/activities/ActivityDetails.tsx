import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import type { DetailName } from '@/domain/activity';
import type { Activity } from '@/domain/records';
import { useCurrency } from '@/toolkit/useCurrency';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { answerName, durationOf } from '@/wording/activities';
import { methodName } from '@/wording/health';
import { formatList } from '@/wording/lists';
import { formatMoney } from '@/wording/money';

type Detail = [title: string, value: string | 0 | null];

/** What was recorded beyond the heading. A detail that was left empty has no row. */
export function ActivityDetails({ activity }: { activity: Activity }): ReactNode {
  const { notes, protection, methods, durationMin, cost } = activity;
  const currency = useCurrency();
  const details: Record<'protection' | 'methods' | DetailName, Detail> = {
    protection: [t`Protection used`, protection && answerName(protection)],
    methods: [t({ message: 'Methods', context: 'of protection' }), formatList(methods.map(methodName))],
    durationMin: [t`Duration`, durationMin && durationOf(durationMin)],
    cost: [t`Cost`, cost === null ? null : formatMoney(cost, currency)],
  };
  const rows = Object.entries(details).flatMap(([name, [title, value]]) =>
    value ? [<Row key={name} title={title} value={value} />] : [],
  );
  return (
    <>
      {notes ? (
        <Group title={t`Notes`} padded>
          <Text selectable>{notes}</Text>
        </Group>
      ) : null}
      {rows.length > 0 && <Group>{rows}</Group>}
    </>
  );
}
