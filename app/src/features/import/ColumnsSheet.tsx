import { t } from '@lingui/core/macro';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { FIELDS, type Column } from '@/transfer/import/spreadsheet/fields';
import { fieldName } from '@/wording/importFields';
import { Choices } from '@/ui/Choices';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';

interface Props {
  columns: Column[];
  onAnswer: (id: string, value: string) => void;
  onClose: () => void;
}

/** The last two of `FIELDS` are wanted most, and so come first, and those that only Export fills are left out. */
const OFFERED = [...FIELDS.slice(-2), ...FIELDS.slice(0, -2)].filter(
  (field) => field !== 'deletedPeople' && field !== 'ratingSkipped',
);

export function ColumnsSheet({ columns, onAnswer, onClose }: Props): ReactNode {
  const [asked, setAsked] = useState<Column>();
  if (!asked) {
    return (
      <Sheet title={t`Columns`} onClose={onClose}>
        <Group>
          {columns.map((column) => (
            <Row
              key={column.id}
              title={column.heading}
              detail={column.example}
              value={fieldName(column.field)}
              onPress={() => setAsked(column)}
            />
          ))}
        </Group>
      </Sheet>
    );
  }
  const { id, heading, field } = asked;
  const question = t`What is in “${heading}”?`;
  return (
    <Sheet key={id} title={question} onClose={() => setAsked(undefined)}>
      <Choices
        question={question}
        titled={false}
        options={OFFERED.map((value) => ({ value, label: fieldName(value) }))}
        value={field}
        onChange={(value) => {
          setAsked(undefined);
          onAnswer(id, value);
        }}
      />
    </Sheet>
  );
}
