import { t } from '@lingui/core/macro';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { joinNames, splitNames } from '@/transfer/csvCells';
import type { Question } from '@/transfer/import/questions';
import { optionDetail, optionLabel, questionText } from '@/wording/importQuestions';
import { Button } from '@/ui/Button';
import { Choices } from '@/ui/Choices';
import { Box } from '@/ui/elements';
import { ChoiceRow } from '@/ui/Row';
import { space } from '@/ui/tokens';
import { ShortGroup } from './ShortGroup';

interface Props {
  question: Question;
  /** False in a sheet, whose own title asks. */
  titled?: boolean;
  onAnswer: (id: string, value: string) => void;
}

function SeveralChoices({ question, titled = true, onAnswer }: Props): ReactNode {
  const [chosen, setChosen] = useState(() => splitNames(question.answer ?? ''));
  const toggle = (value: string): void =>
    setChosen(chosen.includes(value) ? chosen.filter((each) => each !== value) : [...chosen, value]);
  return (
    <Box role="group" aria-label={questionText(question)} style={styles.several}>
      <ShortGroup
        title={titled ? questionText(question) : undefined}
        more={t`Show more values`}
        first={6}
        items={question.options}
      >
        {(option) => (
          <ChoiceRow
            key={option.value}
            role="checkbox"
            title={optionLabel(question, option)}
            value={optionDetail(option)}
            checked={chosen.includes(option.value)}
            onPress={() => toggle(option.value)}
          />
        )}
      </ShortGroup>
      <Button
        look="secondary"
        label={t`Use these`}
        disabled={chosen.length === 0}
        onPress={() => onAnswer(question.id, joinNames(chosen))}
      />
    </Box>
  );
}

export function QuestionChoices(props: Props): ReactNode {
  const { question, titled, onAnswer } = props;
  if (question.isMultiple) return <SeveralChoices {...props} />;
  return (
    <Choices
      question={questionText(question)}
      titled={titled}
      options={question.options.map((option) => ({
        value: option.value,
        label: optionLabel(question, option),
      }))}
      value={question.answer}
      onChange={(value) => onAnswer(question.id, value)}
    />
  );
}

const styles = StyleSheet.create({ several: { gap: space.md } });
