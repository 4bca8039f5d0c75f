import { router } from 'expo-router';

// A URL outlives the lock in a browser's history, so it holds random ids and neutral words only.

function withQuery(path: string, query: Record<string, string | undefined>): string {
  const given = Object.entries(query).filter(([, value]) => value);
  return given.length ? `${path}?${given.map((pair) => pair.join('=')).join('&')}` : path;
}

export const routes = {
  home: '/',
  people: '/people',
  activity: (id: string): string => `/entry/${id}`,
  /** `card` is a contact to start with. */
  activityEditor: ({ id, card }: { id?: string; card?: string } = {}): string =>
    withQuery('/entry/edit', { id, card }),
  rate: (id: string): string => withQuery('/entry/review', { id }),
  rateInTurn: '/entry/queue',
  selection: '/entry/list',
  contact: (id: string): string => `/card/${id}`,
  contactEditor: (id?: string): string => withQuery('/card/edit', { id }),
  standouts: '/more/highlights',
  year: '/more/year',
  health: '/more/summary',
  test: (id: string): string => `/more/record/${id}`,
  testEditor: (id?: string): string => withQuery('/more/record/edit', { id }),
  /** The look-back's figures, large and with no names. */
  deskView: '/more/large',
  search: '/find',
  settings: '/settings',
  tags: '/settings/tags',
  data: (task: 'backup' | 'restore' | 'export'): string => `/settings/data/${task}`,
  importPreview: '/settings/add',
};

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(routes.home);
}
