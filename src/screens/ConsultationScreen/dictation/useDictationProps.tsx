import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import type { TextFieldProps } from '../../../components/TextField';
import { Touchable } from '../../../components/Touchable';
import type { Observable } from '../../../offline/Observable';
import { useStyles } from '../styles';
import { useObservable } from '../useObservable';
import type { FieldDictation } from './useDictation';

interface PartialTextProps {
  partialText: Observable<string>;
  onHeightChange(height: number): void;
}

function PartialText({ partialText, onHeightChange }: PartialTextProps) {
  const { t } = useTranslation('consultation');
  const styles = useStyles();
  const text = useObservable(partialText);
  return (
    <View style={styles.dictationOverlay}>
      <AppText color="textSecondary" onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}>
        {text || t('dictation.prompt')}
      </AppText>
    </View>
  );
}

/** Returns the `TextField` props that add a microphone button and show unfinished speech under the field's text. */
export function useDictationProps<Field>(
  dictation: FieldDictation<Field>,
  field: Field,
  label: string,
): Pick<TextFieldProps, 'label' | 'labelAccessory' | 'accessory' | 'style'> {
  const { t } = useTranslation('consultation');
  const styles = useStyles();
  const [partialTextHeight, setPartialTextHeight] = useState(0);
  const isListening = dictation.activeField === field;

  return {
    label,
    labelAccessory: (
      <Touchable
        aria-label={isListening ? t('dictation.stop') : t('dictation.start', { field: label })}
        onPress={() => void (isListening ? dictation.stopDictation() : dictation.startDictation(field))}
        style={styles.dictationButton}
      >
        {isListening ? (
          <Badge icon="microphone" tone="primary" label={t('dictation.listening')} />
        ) : (
          <Icon name="microphone-outline" color="textSecondary" />
        )}
      </Touchable>
    ),
    accessory: isListening && <PartialText partialText={dictation.partialText} onHeightChange={setPartialTextHeight} />,
    style: isListening && [styles.shortInput, { marginBottom: partialTextHeight }],
  };
}
