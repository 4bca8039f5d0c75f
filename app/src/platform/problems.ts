export interface DeviceProblems {
  calendarDenied: object;
}

declare module '@/domain/failure' {
  interface ProblemValues extends DeviceProblems {}
}
