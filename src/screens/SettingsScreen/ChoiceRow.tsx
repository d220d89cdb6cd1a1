import { useState } from 'react';
import type { ChoiceProps } from '../../components/Choice';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';

interface ChoiceRowProps<Value> extends ChoiceProps<Value> {
  icon: IconName;
  title: string;
}

/** A row that shows the selected option and opens a sheet with all of them. */
export function ChoiceRow<Value>({ icon, title, options, value, onChange }: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const sheetOptions = options.map((option) => ({
    title: option.label,
    isSelected: option.value === value,
    onPress: () => onChange(option.value),
  }));
  const selectedOption = sheetOptions.find((option) => option.isSelected);

  return (
    <>
      <ListRow icon={icon} title={title} description={selectedOption?.title} onPress={() => setIsOpen(true)} />
      {isOpen && <OptionSheet title={title} options={sheetOptions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
