import { plural, t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import type { Mention } from '@/transfer/import/chosen';
import type { Preview } from '@/transfer/import/preview';
import { Row } from '@/ui/Row';
import { verdictOn } from './itemWords';
import { ShortGroup } from './ShortGroup';

interface Props {
  preview: Preview;
  mentions: Mention[];
  /** How many show at first. */
  first: number;
  title?: string;
  onOpen: (mention: Mention) => void;
}

/** A suggestion first and then the matches, since a wrong one is what the owner should catch. */
const rankOf = ({ who, likely }: Mention): number =>
  likely.length === 0 ? 2 : Number(who?.is === 'contact');

/** The names on the ticked activities, and who each is taken to be. */
export function PeopleInFile({ preview, mentions, first, title, onOpen }: Props): ReactNode {
  const sorted = [...mentions].sort((a, b) => rankOf(a) - rankOf(b) || b.count - a.count);
  return (
    <ShortGroup title={title} more={t`Show more people`} first={first} items={sorted}>
      {(mention) => (
        <Row
          key={mention.key}
          title={mention.name}
          value={plural(mention.count, { one: '# activity', other: '# activities' })}
          detail={verdictOn(preview, mention)}
          onPress={() => onOpen(mention)}
        />
      )}
    </ShortGroup>
  );
}
