export interface DeviceProblems {
  cannotEncrypt: object;
  calendarDenied: object;
  photoLost: object;
  pickerStuck: object;
}

declare module '@/domain/failure' {
  interface ProblemValues extends DeviceProblems {}
}
