import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useFormatters } from '../../i18n/useFormatters';
import type { Answer, ScalarAnswer } from './parseAnswers';
import { useStyles } from './styles';

/** Deeper levels are not indented further, so that their text keeps a readable width. */
const MAX_INDENT_DEPTH = 4;
const BULLET = '•';
/** Shows a number as it was entered: a year or a phone number gets no separator, and no decimal is rounded off. */
const NUMBER_OPTIONS = { useGrouping: false, maximumFractionDigits: 10 };

interface AnswerViewProps {
  answer: Answer;
  depth?: number;
}

export function AnswerView({ answer, depth = 0 }: AnswerViewProps) {
  const styles = useStyles();

  if (answer.type === 'question') {
    return (
      <View style={styles.question}>
        <AppText variant="secondary">{answer.label}</AppText>
        <AnswerView answer={answer.answer} depth={depth} />
      </View>
    );
  }
  if (answer.type !== 'list') return <ScalarText answer={answer} />;

  const hasQuestions = answer.items.some((item) => item.type === 'question');
  const hasLists = answer.items.some((item) => item.type === 'list');
  const isIndented = hasQuestions && depth < MAX_INDENT_DEPTH;
  return (
    <View style={[styles.list, hasLists && styles.listOfLists, isIndented && styles.indentedList]}>
      {answer.items.map((item, index) => (
        <View key={index} style={styles.listItem}>
          {!hasQuestions && item.type !== 'list' && (
            <AppText aria-hidden color="textSecondary">
              {BULLET}
            </AppText>
          )}
          <View style={styles.flexibleContent}>
            <AnswerView answer={item} depth={isIndented ? depth + 1 : depth} />
          </View>
        </View>
      ))}
    </View>
  );
}

function ScalarText({ answer }: { answer: ScalarAnswer }) {
  const { t } = useTranslation('forms');
  const styles = useStyles();
  const { formatDate, formatDateTime, formatDecimal, formatWallClockTime } = useFormatters();

  if (answer.type === 'blank') {
    return (
      <AppText color="textSecondary" style={styles.blankAnswer}>
        {t('blank')}
      </AppText>
    );
  }

  const formatAnswer = () => {
    switch (answer.type) {
      case 'text':
        return answer.value;
      case 'number':
        return formatDecimal(answer.value, NUMBER_OPTIONS);
      case 'boolean':
        return t(answer.value ? 'yes' : 'no');
      case 'instant':
        return formatDateTime(answer.value);
      case 'date':
        return formatDate(answer.value) + (answer.time ? `, ${formatWallClockTime(answer.time)}` : '');
    }
  };
  return <AppText selectable>{formatAnswer()}</AppText>;
}
