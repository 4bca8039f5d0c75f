import { t } from '@lingui/core/macro';
import { useState } from 'react';
import type { ReactNode } from 'react';
import type { Preview } from '@/transfer/import/preview';
import type { Question } from '@/transfer/import/questions';
import type { Column } from '@/transfer/import/spreadsheet/fields';
import { answerInWords, questionText } from '@/wording/importQuestions';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { withCommas } from '@/wording/lists';
import { ColumnsSheet } from './ColumnsSheet';
import { QuestionChoices } from './QuestionChoices';

interface Props {
  preview: Preview;
  onAnswer: (id: string, value: string) => void;
  /** Further rows for the same group. */
  children?: ReactNode;
}

function matchInWords(columns: Column[]): string {
  const others = withCommas(columns.flatMap(({ field, heading }) => (field === 'other' ? heading : [])));
  const matched = columns.filter(({ field }) => field !== 'other' && field !== 'omitted').length;
  const all = columns.length;
  return others
    ? t`${matched} of ${all} matched. Into the notes: ${others}`
    : t`${matched} of ${all} matched`;
}

/** How the file is read: the questions still open, then the answers and the columns, which can be changed. */
export function ReadingOptions({ preview: { questions, columns }, onAnswer, children }: Props): ReactNode {
  const [showsColumns, setShowsColumns] = useState(false);
  const [asked, setAsked] = useState<Question>();
  const answered = questions.filter(({ answer }) => answer !== undefined);
  return (
    <>
      {questions
        .filter(({ answer }) => answer === undefined)
        .map((question) => (
          <QuestionChoices
            key={question.id + question.example?.heading}
            question={question}
            onAnswer={onAnswer}
          />
        ))}
      {answered.length + columns.length > 0 && (
        <Group>
          {answered.map((question) => (
            <Row
              key={question.id}
              title={questionText(question)}
              detail={answerInWords(question)}
              onPress={() => setAsked(question)}
            />
          ))}
          {columns.length > 0 && (
            <Row title={t`Columns`} detail={matchInWords(columns)} onPress={() => setShowsColumns(true)} />
          )}
          {children}
        </Group>
      )}
      {showsColumns && (
        <ColumnsSheet columns={columns} onAnswer={onAnswer} onClose={() => setShowsColumns(false)} />
      )}
      {asked && (
        <Sheet title={questionText(asked)} onClose={() => setAsked(undefined)}>
          <QuestionChoices
            question={asked}
            titled={false}
            onAnswer={(id, value) => {
              setAsked(undefined);
              onAnswer(id, value);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
