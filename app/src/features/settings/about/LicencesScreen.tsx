import { t } from '@lingui/core/macro';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Loaded } from '@/toolkit/Loaded';
import { Page } from '@/toolkit/Page';
import { useJournalSnapshot } from '@/toolkit/useJournalQuery';
import { GroupItem } from '@/ui/Group';
import { List } from '@/ui/List';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';

interface Library {
  name: string;
  licence: string;
  paragraphs: string[];
}

/** scripts/licences.ts writes the file. */
async function loadLibraries(): Promise<Library[]> {
  const { libraries, paragraphs } = await import('./licences.json');
  return libraries.map(({ name, licence, text }) => ({
    name,
    licence,
    paragraphs: text.map((number) => paragraphs[number]!),
  }));
}

function LicenceSheet({ library, onClose }: { library: Library; onClose: () => void }): ReactNode {
  return (
    <Sheet title={library.name} onClose={onClose}>
      {library.paragraphs.map((paragraph, at) => (
        <Text key={at} variant="detail" selectable>
          {paragraph}
        </Text>
      ))}
    </Sheet>
  );
}

export function LicencesScreen(): ReactNode {
  const query = useJournalSnapshot(loadLibraries);
  const [shown, setShown] = useState<Library | null>(null);
  return (
    <Page title={t`Licences`} scroll={false}>
      <Loaded query={query}>
        {(libraries) => (
          <List
            data={libraries}
            keyExtractor={({ name }) => name}
            contentContainerStyle={styles.list}
            renderItem={({ item, index }) => (
              <GroupItem first={index === 0} last={index === libraries.length - 1}>
                <Row
                  title={item.name}
                  detail={item.licence}
                  onPress={item.paragraphs.length > 0 ? () => setShown(item) : undefined}
                />
              </GroupItem>
            )}
          />
        )}
      </Loaded>
      {shown && <LicenceSheet library={shown} onClose={() => setShown(null)} />}
    </Page>
  );
}

const styles = StyleSheet.create({ list: { padding: space.lg, paddingTop: space.sm } });
