import { useNavigation } from '@react-navigation/native';
import { removeAddendumHeadings, type NoteTexts } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { OptionSheet, type SheetOption } from '../../../components/OptionSheet';
import { useNoteTemplates } from '../../../hooks/noteTemplates';
import { useSignedConsultations } from '../../../hooks/patientFile';
import { useFormatters } from '../../../i18n/useFormatters';

const BUILT_IN_TEMPLATE_IDS = ['firstVisit', 'followUp'] as const;

interface TemplateSheetProps {
  patientId: string;
  isOpen: boolean;
  onSelect(template: NoteTexts): void;
  onClose(): void;
}

/** Stays mounted while closed, so that the user's templates are loaded and cached before they are needed. */
export function TemplateSheet({ patientId, isOpen, onSelect, onClose }: TemplateSheetProps) {
  const { t } = useTranslation('templates');
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const lastConsultation = useSignedConsultations(patientId).data?.[0];
  const ownTemplates = useNoteTemplates().data ?? [];
  if (!isOpen) return null;

  const builtInTemplates = BUILT_IN_TEMPLATE_IDS.map((id) => t(`builtIn.${id}`, { returnObjects: true }));
  const options = [...builtInTemplates, ...ownTemplates].map((template): SheetOption => ({
    title: template.name,
    icon: 'text-box-outline',
    onPress: () => onSelect(template),
  }));
  if (lastConsultation) {
    options.unshift({
      title: t('fromLastConsultation'),
      description: lastConsultation.signedAt === null ? undefined : formatDate(lastConsultation.signedAt),
      icon: 'history',
      onPress: () => onSelect({ ...lastConsultation, notes: removeAddendumHeadings(lastConsultation.notes) }),
    });
  }
  options.push({
    title: t('manage'),
    icon: 'pencil-outline',
    color: 'primary',
    onPress: () => navigation.navigate('NoteTemplates'),
  });

  return <OptionSheet title={t('use')} options={options} onClose={onClose} />;
}
