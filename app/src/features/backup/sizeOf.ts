import { t } from '@lingui/core/macro';
import { formatNumber } from '@/wording/numbers';

export function sizeOf(bytes: number): string {
  const [kilobytes, megabytes] = [formatNumber(Math.ceil(bytes / 1000)), formatNumber(bytes / 1e6, 1)];
  return bytes < 999_000 ? t`${kilobytes} kB` : t`${megabytes} MB`;
}
