import Columns3 from 'lucide-react-native/icons/columns-3';
import { useState } from 'react';
import type { ReactNode } from 'react';
import type { Preview } from '@/transfer/import/preview';
import type { Question } from '@/transfer/import/reading';
import { FIELD_CHOICES, type Column } from '@/transfer/import/spreadsheet/fields';
import { Choices } from '@/ui/Choices';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';

interface Props {
  preview: Preview;
  onAnswer: (id: string, value: string) => void;
}

const labelOf = ({ options, answer }: Question): string | undefined =>
  options.find(({ value }) => value === answer)?.label;

const questionAbout = ({ id, heading, field }: Column): Question => ({
  id,
  text: `What is in “${heading}”?`,
  options: FIELD_CHOICES,
  answer: field,
});

function matchInWords(columns: Column[]): string {
  const others = columns.filter(({ field }) => field === 'other').map(({ heading }) => heading);
  const matched = columns.filter(({ field }) => field !== 'other' && field !== 'omitted').length;
  return `${matched} of ${columns.length} matched${others.length > 0 ? `. Into the notes: ${others.join(', ')}` : ''}`;
}

/** How the file is read: the questions still open, then the answers and the columns, which can be changed. */
export function ReadingOptions({ preview: { questions, columns }, onAnswer }: Props): ReactNode {
  const [showsColumns, setShowsColumns] = useState(false);
  const [asked, setAsked] = useState<Question>();
  const answered = questions.filter(({ answer }) => answer !== undefined);
  return (
    <>
      {questions
        .filter(({ answer }) => answer === undefined)
        .map(({ id, text, options }) => (
          <Choices
            key={id}
            question={text}
            options={options}
            value={undefined}
            onChange={(value) => onAnswer(id, value)}
          />
        ))}
      {answered.length + columns.length > 0 && (
        <Group>
          {answered.map((question) => (
            <Row
              key={question.id}
              title={question.text}
              detail={labelOf(question)}
              onPress={() => setAsked(question)}
            />
          ))}
          {columns.length > 0 && (
            <Row
              title="Columns"
              icon={Columns3}
              detail={matchInWords(columns)}
              onPress={() => setShowsColumns(true)}
            />
          )}
        </Group>
      )}
      {showsColumns && !asked && (
        <Sheet title="Columns" onClose={() => setShowsColumns(false)}>
          <Group>
            {columns.map((column) => (
              <Row
                key={column.id}
                title={column.heading}
                detail={column.example}
                value={labelOf(questionAbout(column))}
                onPress={() => setAsked(questionAbout(column))}
              />
            ))}
          </Group>
        </Sheet>
      )}
      {asked && (
        <Sheet title={asked.text} onClose={() => setAsked(undefined)}>
          <Choices
            question={asked.text}
            titled={false}
            options={asked.options}
            value={asked.answer}
            onChange={(value) => {
              setAsked(undefined);
              onAnswer(asked.id, value);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
