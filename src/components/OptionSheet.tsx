import { View } from 'react-native';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetOption extends Omit<ListRowProps, 'accessory'> {
  onPress(): void;
}

interface OptionSheetProps {
  title: string;
  options: SheetOption[];
  onClose(): void;
}

/** A menu of actions, or a single choice when its options have `isSelected`. Tapping an option closes it. */
export function OptionSheet({ title, options, onClose }: OptionSheetProps) {
  function selectOption(option: SheetOption) {
    onClose();
    option.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {options.map((option, index) => (
          <ListRow key={index} {...option} accessory={null} onPress={() => selectOption(option)} />
        ))}
      </View>
    </Sheet>
  );
}
