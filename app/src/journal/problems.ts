export interface JournalProblems {
  journalMissing: object;
  journalTooNew: object;
  notAJournal: object;
  ratedTooEarly: object;
  mergedWithItself: object;
  editedAfterMerge: object;
  photoGone: object;
  tagNameTaken: { name: string };
  tooManyPhotos: { most: number };
  recordGone: { table: 'activities' | 'contacts' | 'tags' | 'notes' | 'tests' };
}

declare module '@/domain/failure' {
  interface ProblemValues extends JournalProblems {}
}
