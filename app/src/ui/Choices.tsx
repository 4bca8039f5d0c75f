import type { ReactNode } from 'react';
import { Box } from './elements';
import { Group } from './Group';
import { ChoiceRow } from './Row';

interface Props {
  question: string;
  /** False in a sheet, whose own title asks. */
  titled?: boolean;
  options: readonly { value: string; label: string; detail?: string }[];
  value: string | undefined;
  onChange: (value: string) => void;
}

export function Choices({ question, titled = true, options, value, onChange }: Props): ReactNode {
  return (
    <Box role="radiogroup" aria-label={question}>
      <Group title={titled ? question : undefined}>
        {options.map((option) => (
          <ChoiceRow
            key={option.value}
            role="radio"
            title={option.label}
            detail={option.detail}
            checked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Group>
    </Box>
  );
}
