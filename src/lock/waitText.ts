/** "30 s", "2 min" or "1 min 59 s". */
export function waitText(seconds: number): string {
  const whole = Math.ceil(seconds);
  const minutes = Math.floor(whole / 60);
  return [minutes > 0 && `${minutes} min`, whole % 60 > 0 && `${whole % 60} s`].filter(Boolean).join(' ');
}
