export interface AddingProblems {
  whoIsThis: { name: string };
  importIsGone: object;
}

declare module '@/domain/failure' {
  interface ProblemValues extends AddingProblems {}
}
