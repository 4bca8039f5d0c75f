import { router } from 'expo-router';

// A URL outlives the lock in a browser's history, so it holds random ids and neutral words only.

/** The screens whose drafts are opened again after a lock. */
const EDITORS = [
  '/entry/edit',
  '/entry/review',
  '/card/edit',
  '/card/line',
  '/more/record/edit',
  '/more/record/text',
  '/settings/data/backup',
  '/settings/data/restore',
] as const;

type WithQuery<Path extends string> = Path | `${Path}?${string}`;

export type EditorRoute = WithQuery<(typeof EDITORS)[number]>;

export const isEditorRoute = (route: string): route is EditorRoute =>
  EDITORS.some((path) => route.split('?')[0] === path);

function withQuery<Path extends string>(
  path: Path,
  query: Record<string, string | undefined>,
): WithQuery<Path> {
  const given = Object.entries(query).filter(([, value]) => value);
  return given.length ? `${path}?${given.map((pair) => pair.join('=')).join('&')}` : path;
}

export const routes = {
  home: '/',
  people: '/people',
  activity: (id: string): string => `/entry/${id}`,
  /** `card` is a contact to start with. */
  activityEditor: ({ id, card }: { id?: string; card?: string } = {}): EditorRoute =>
    withQuery('/entry/edit', { id, card }),
  rate: (id: string): EditorRoute => withQuery('/entry/review', { id }),
  rateInTurn: '/entry/queue',
  selection: '/entry/list',
  contact: (id: string): string => `/card/${id}`,
  contactEditor: (id?: string): EditorRoute => withQuery('/card/edit', { id }),
  /** `id` is a note, and `card` the contact for a new one. */
  noteEditor: ({ id, card }: { id?: string; card?: string }): EditorRoute =>
    withQuery('/card/line', { id, card }),
  standouts: '/more/highlights',
  rhythm: '/more/pace',
  sources: '/more/groups',
  spending: '/more/amounts',
  timeTogether: '/more/hours',
  year: '/more/year',
  health: '/more/summary',
  test: (id: string): string => `/more/record/${id}`,
  testEditor: (id?: string): EditorRoute => withQuery('/more/record/edit', { id }),
  whoToTell: (id: string): string => withQuery('/more/record/list', { id }),
  messageEditor: '/more/record/text' as const,
  /** The look-back's figures, large and with no names. */
  deskView: '/more/large',
  search: '/find',
  settings: '/settings',
  tags: '/settings/tags',
  about: '/settings/about',
  licences: '/settings/licences',
  data: (task: 'backup' | 'restore' | 'export'): string => `/settings/data/${task}`,
  importPreview: '/settings/add',
};

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(routes.home);
}
