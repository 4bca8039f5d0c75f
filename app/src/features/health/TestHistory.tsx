import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import TestTube from 'lucide/dist/esm/icons/test-tube.mjs';
import type { ReactNode } from 'react';
import { isPositive } from '@/domain/clinic/tests';
import type { Test } from '@/domain/records';
import { formatDay } from '@/ui/dates';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { useFirstFew } from '@/ui/useFirstFew';
import { routes } from '@/toolkit/routes';
import { describeResults } from '@/wording/health';
import { NextTest } from './NextTest';
import { WhoToTellRow } from './tell/WhoToTellRow';

const AT_FIRST = 2;

export function TestHistory({ tests }: { tests: Test[] }): ReactNode {
  const [shown, more] = useFirstFew(tests, AT_FIRST);
  const [latest] = tests;
  // A retest soon after does not mean that everyone has been told.
  const lastPositive = tests.find(isPositive);
  const title = t({ message: 'Tests', context: 'medical' });
  if (!latest) {
    return (
      <Group title={title}>
        <Row
          icon={TestTube}
          title={t`No tests yet`}
          detail={t`Add one to keep its results, and to see when the next is due.`}
        />
      </Group>
    );
  }
  return (
    <>
      <Group title={title}>
        {shown.flatMap((test) => [
          <Row
            key={test.id}
            icon={TestTube}
            title={formatDay(test.day)}
            detail={describeResults(test)}
            onPress={() => router.navigate(routes.test(test.id))}
          />,
          test === lastPositive && <WhoToTellRow key={`tell ${test.id}`} testId={test.id} />,
        ])}
        {more}
      </Group>
      <NextTest last={latest} />
    </>
  );
}
