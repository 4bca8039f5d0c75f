export interface BrowserProblems {
  openInAnotherTab: object;
  insecurePage: object;
  noBrowserStorage: object;
}

declare module '@/domain/failure' {
  interface ProblemValues extends BrowserProblems {}
}
