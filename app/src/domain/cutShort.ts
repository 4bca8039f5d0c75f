/** The start of a long text on one line, ending at a word where there is one. Null when the whole text fits. */
export function cutShort(text: string, length: number): string | null {
  const whole = text.trim();
  // Cutting off a few words would save no room, since the way to read on takes as much.
  if (whole.length <= length * 1.2 && whole.split('\n').length <= 3) return null;
  const start = whole.slice(0, length + 1).replace(/\s+/g, ' ');
  if (whole.length <= length) return start;
  const space = start.lastIndexOf(' ');
  const kept = space > start.length / 2 ? start.slice(0, space) : start.replace(/[\ud800-\udbff]$/, '');
  return `${kept.replace(/[,;:.]$/, '')}…`;
}
