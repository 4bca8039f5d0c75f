import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TextInput } from 'react-native';
import { termsOf } from '@/domain/search';
import { warmUpSearch } from '@/journal/search';
import { IconButton } from '@/ui/Button';
import { ClearOfKeyboard } from '@/ui/keyboard';
import { EmptyState } from '@/ui/states';
import { Input } from '@/ui/TextField';
import { makeStyles } from '@/ui/theme';
import { space, TARGET } from '@/ui/tokens';
import { PagesContext } from '@/parts/activity/paging/Listed';
import { Loaded } from '@/toolkit/Loaded';
import { Page } from '@/toolkit/Page';
import { useJournal } from '@/toolkit/useJournal';
import { ResultList } from './ResultList';
import { startingSearch } from '@/parts/search/startingSearch';
import { useSearch } from './useSearch';

function Found({ terms }: { terms: string[] }): ReactNode {
  const { query, pages, readAllPeople } = useSearch(terms);
  return (
    <PagesContext value={pages}>
      <Loaded query={query}>
        {({ outline }) => (
          <ResultList key={outline.terms.join(' ')} results={outline} onAllPeople={readAllPeople} />
        )}
      </Loaded>
    </PagesContext>
  );
}

export function SearchScreen(): ReactNode {
  const styles = useStyles();
  const journal = useJournal();
  const input = useRef<TextInput>(null);
  const [typed, setTyped] = useState(() => startingSearch.take(journal) ?? '');
  useEffect(() => startingSearch.give(journal, ''), [journal]);
  // While the first letter is still to be typed. If this fails, so will the search, and that says why.
  useEffect(() => void warmUpSearch(journal).catch(() => undefined), [journal]);
  const terms = termsOf(typed);

  function clear(): void {
    setTyped('');
    input.current?.focus();
  }

  return (
    <Page title="Search" scroll={false}>
      <View style={styles.bar}>
        <Input
          ref={input}
          label="Search"
          placeholder="Names, notes, places, tags"
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          value={typed}
          onChangeText={setTyped}
          style={styles.input}
        />
        {typed ? (
          <IconButton label="Clear" icon={X} color="muted" onPress={clear} style={styles.clear} />
        ) : null}
      </View>
      <ClearOfKeyboard>
        {terms.length > 0 ? (
          <Found terms={terms} />
        ) : (
          <EmptyState
            icon={Search}
            title="Find anything you wrote"
            message="A part of a word is enough. Capitals and accents don’t matter."
          />
        )}
      </ClearOfKeyboard>
    </Page>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { justifyContent: 'center', marginHorizontal: space.lg, marginBottom: space.xs },
  input: { paddingRight: TARGET, backgroundColor: colors.surface },
  clear: { position: 'absolute', right: 0 },
}));
