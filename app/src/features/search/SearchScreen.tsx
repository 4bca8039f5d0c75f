import { t } from '@lingui/core/macro';
import Search from 'lucide/dist/esm/icons/search.mjs';
import X from 'lucide/dist/esm/icons/x.mjs';
import { useEffect, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { numberOf, termsOf } from '@/domain/search';
import { warmUpSearch } from '@/journal/search';
import { IconButton } from '@/ui/Button';
import { Chip, Chips } from '@/ui/Chip';
import { Box } from '@/ui/elements';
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
import type { Sought } from './useSearch';

function Found({ sought }: { sought: Sought }): ReactNode {
  const { query, pages, readAllPeople } = useSearch(sought);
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

function Searching(): ReactNode {
  const styles = useStyles();
  const journal = useJournal();
  const input = useRef<TextInput>(null);
  const [names] = useState(() => startingSearch.take(journal) ?? []);
  useEffect(() => startingSearch.give(journal, []), [journal]);
  const [typed, setTyped] = useState(names.join(' '));
  // Null in an ordinary search, which does not offer the choice.
  const [anyWord, setAnyWord] = useState(names.length > 1 ? true : null);
  // While the first letter is still to be typed. If this fails, so will the search, and that says why.
  useEffect(() => void warmUpSearch(journal).catch(() => undefined), [journal]);
  const terms = termsOf(typed);

  function clear(): void {
    setTyped('');
    setAnyWord(null);
    input.current?.focus();
  }

  return (
    <>
      <Box style={styles.bar}>
        <Input
          ref={input}
          label={t`Search`}
          placeholder={t`Names, notes, places, tags`}
          autoFocus={names.length === 0}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          value={typed}
          onChangeText={setTyped}
          style={styles.input}
        />
        {typed ? (
          <IconButton label={t`Clear`} icon={X} color="muted" onPress={clear} style={styles.clear} />
        ) : null}
      </Box>
      {anyWord !== null && (
        <Box style={styles.choice}>
          <Chips>
            <Chip label={t`Any of these words`} pressed={anyWord} onPress={() => setAnyWord(!anyWord)} />
          </Chips>
        </Box>
      )}
      <ClearOfKeyboard>
        {terms.length > 0 ? (
          <Found sought={{ terms, anyWord: Boolean(anyWord), number: numberOf(typed) }} />
        ) : (
          <EmptyState
            icon={Search}
            title={t`Find anything you wrote`}
            message={t`A part of a word is enough. Capitals and accents don’t matter.`}
          />
        )}
      </ClearOfKeyboard>
    </>
  );
}

export function SearchScreen(): ReactNode {
  return (
    <Page title={t`Search`} scroll={false}>
      <Searching />
    </Page>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { position: 'relative', justifyContent: 'center', marginHorizontal: space.lg, marginBottom: space.xs },
  choice: { marginHorizontal: space.lg },
  input: { paddingRight: TARGET, backgroundColor: colors.surface },
  clear: { position: 'absolute', right: 0 },
}));
