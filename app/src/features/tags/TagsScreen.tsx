import { plural, t } from '@lingui/core/macro';
import Tags from 'lucide/dist/esm/icons/tags.mjs';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { listUsedTags } from '@/journal/tags';
import type { UsedTag } from '@/journal/tags';
import { Dot } from '@/ui/Chip';
import { DISCARD, useConfirm } from '@/ui/confirm';
import { GroupItem } from '@/ui/Group';
import { List } from '@/ui/List';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { EmptyState } from '@/ui/states';
import { space } from '@/ui/tokens';
import { Loaded } from '@/toolkit/Loaded';
import { Page } from '@/toolkit/Page';
import { useJournalQuery } from '@/toolkit/useJournalQuery';
import { TagForm } from './TagForm';

function TagList({ tags }: { tags: UsedTag[] }): ReactNode {
  const [chosen, choose] = useState<UsedTag | null>(null);
  const [unsaved, setUnsaved] = useState(false);
  const confirm = useConfirm();

  async function close(): Promise<void> {
    if (!unsaved || (await confirm(DISCARD))) choose(null);
  }

  if (tags.length === 0) {
    return (
      <EmptyState
        icon={Tags}
        title={t`No tags yet`}
        message={t`Type one when you add an activity, and it will be here.`}
      />
    );
  }
  return (
    <>
      <List
        data={tags}
        keyExtractor={({ id }) => id}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => {
          const { activityCount } = item;
          return (
            <GroupItem first={index === 0} last={index === tags.length - 1}>
              <Row
                title={item.name}
                value={plural(activityCount, { one: '# activity', other: '# activities' })}
                leading={<Dot color={item.color} size={14} />}
                onPress={() => choose(item)}
              />
            </GroupItem>
          );
        }}
      />
      {chosen && (
        <Sheet title={t`Edit tag`} onClose={close}>
          <TagForm
            tag={chosen}
            others={tags.filter(({ id }) => id !== chosen.id)}
            onEdited={setUnsaved}
            onDone={() => choose(null)}
          />
        </Sheet>
      )}
    </>
  );
}

export function TagsScreen(): ReactNode {
  const query = useJournalQuery(listUsedTags, []);
  return (
    <Page title={t`Tags`} scroll={false}>
      <Loaded query={query}>{(tags) => <TagList tags={tags} />}</Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.xl },
});
