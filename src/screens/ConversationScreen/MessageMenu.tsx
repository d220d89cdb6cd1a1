import type { Message } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { OptionSheet, type SheetOption } from '../../components/OptionSheet';
import { useSnackbar } from '../../components/SnackbarProvider';
import { useDependencies } from '../../dependencies/DependenciesContext';
import { useMessageDiscard } from './useMessageDiscard';

interface MessageMenuProps {
  message: Message;
  isUnsent: boolean;
  onClose(): void;
}

export function MessageMenu({ message, isUnsent, onClose }: MessageMenuProps) {
  const { t } = useTranslation(['chat', 'common']);
  const { clipboard } = useDependencies().device;
  const { showSnackbar } = useSnackbar();
  const discardMessage = useMessageDiscard(message.id);

  function copyText() {
    clipboard.copyText(message.text);
    showSnackbar(t('copied'));
  }

  const options: SheetOption[] = [];
  if (message.text) options.push({ title: t('copy'), icon: 'content-copy', onPress: copyText });
  if (isUnsent) {
    options.push({
      title: t('common:actions.discard'),
      icon: 'delete-outline',
      color: 'danger',
      onPress: discardMessage,
    });
  }
  return <OptionSheet title={t(`kinds.${message.kind}`)} options={options} onClose={onClose} />;
}
