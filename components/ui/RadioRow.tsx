import type { ReactNode } from 'react';

import { colors } from '@/constants/colors';

import { ListRow } from './ListRow';
import { SelectionMark } from './SelectionMark';
import { Touchable } from './Touchable';

interface RadioRowProps {
  title: string;
  subtitle: string;
  leading: ReactNode;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function RadioRow({ isSelected, isDisabled, onSelect, ...rowProps }: RadioRowProps) {
  return (
    <Touchable role="radio" aria-checked={isSelected} disabled={isDisabled} onPress={onSelect}>
      <ListRow
        {...rowProps}
        titleColor={isDisabled ? colors.textSecondary : colors.text}
        trailing={(isSelected || !isDisabled) && <SelectionMark isSelected={isSelected} />}
      />
    </Touchable>
  );
}
