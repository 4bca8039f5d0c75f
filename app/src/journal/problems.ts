export interface JournalProblems {
  journalMissing: object;
  journalTooNew: object;
  notAJournal: object;
  ratedTooEarly: object;
  recordGone: { table: 'activities' | 'contacts' | 'tags' | 'notes' | 'tests' };
}

declare module '@/domain/failure' {
  interface ProblemValues extends JournalProblems {}
}
