import { useState } from 'react';

import { MenuRow } from '../../components/cards/MenuRow';
import {
  RadioGroup,
  type RadioOption,
} from '../../components/inputs/RadioGroup';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import type { IconGlyph } from '../../components/text/Icon';

interface ChoiceRowProps<Value> {
  icon: IconGlyph;
  label: string;
  options: RadioOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A menu row that shows a setting and changes it in a sheet. */
export function ChoiceRow<Value extends string>({
  icon,
  label,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function chooseOption(chosenValue: Value) {
    setIsSheetVisible(false);
    onChange(chosenValue);
  }

  return (
    <>
      <MenuRow
        icon={icon}
        label={label}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={label}
        onClose={() => setIsSheetVisible(false)}
      >
        <RadioGroup
          label={label}
          isLabelHidden
          options={options}
          value={value}
          onChange={chooseOption}
        />
      </BottomSheet>
    </>
  );
}
