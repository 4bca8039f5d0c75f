import { t } from '@lingui/core/macro';
import { STATUSES } from '@/domain/records';
import type { Status } from '@/domain/records';

export const statusName = (status: Status): string =>
  ({
    active: t({ message: 'Active', context: 'how things stand with a person' }),
    paused: t({ message: 'Paused', context: 'how things stand with a person' }),
    ended: t({ message: 'Ended', context: 'how things stand with a person' }),
  })[status];

export const statusOptions = (): { value: Status; label: string }[] =>
  STATUSES.map((value) => ({ value, label: statusName(value) }));
