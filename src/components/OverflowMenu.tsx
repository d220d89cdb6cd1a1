import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { OptionSheet, type SheetOption } from './OptionSheet';

interface OverflowMenuProps {
  title: string;
  options: SheetOption[];
  accessibilityLabel?: string;
}

/** The three-dot button and its sheet. Renders nothing when `options` is empty. */
export function OverflowMenu({ title, options, accessibilityLabel }: OverflowMenuProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  if (options.length === 0) return null;
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={accessibilityLabel ?? t('actions.more')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet title={title} options={options} onClose={() => setIsOpen(false)} />}
    </>
  );
}
