import { plural, t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { summaryOf } from '@/domain/clinic/history';
import type { SexHistory } from '@/domain/clinic/history';
import { ListGroup } from './ListGroup';
import { describeTimes, partnerName, PartnerRow, unnamedName } from './PartnerRow';
import { useShowCounted } from './useShowCounted';

/** Each partner, then a row for each kind of entry that has no name. */
export function PartnerList({ history: { partners, unnamed } }: { history: SexHistory }): ReactNode {
  const showEntries = useShowCounted();
  const rows = [
    ...partners.map((partner) => ({ ...partner, name: partnerName(partner.contact) })),
    ...[true, false].map((someoneElse) => ({
      id: String(someoneElse),
      contact: null,
      isNew: false,
      name: unnamedName(someoneElse),
      ...summaryOf(unnamed.filter((encounter) => encounter.someoneElse === someoneElse)),
    })),
  ].filter(({ times }) => times.lastDay);

  return (
    <ListGroup title={t({ message: 'Partners', context: 'sexual partners' })} items={rows}>
      {({ contact, name, isNew, times, withoutBarrier }) => (
        <PartnerRow
          contact={contact}
          title={name}
          value={isNew ? t({ message: 'New', context: 'a new partner' }) : undefined}
          detail={[
            describeTimes(times),
            withoutBarrier > 0 &&
              plural(withoutBarrier, { one: 'Once without a barrier', other: '# times without a barrier' }),
          ]
            .filter(Boolean)
            .join('\n')}
          onPress={() => showEntries(name, times.ids)}
        />
      )}
    </ListGroup>
  );
}
