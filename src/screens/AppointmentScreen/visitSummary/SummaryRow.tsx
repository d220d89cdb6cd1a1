import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Divider } from '../../../components/Divider';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { styles } from './styles';

const MAX_LINE_COUNT = 6;

interface SummaryRowProps {
  caption?: string;
  text?: string;
  /** Replaces a missing or blank `text`. */
  placeholder?: string;
  /** False shows all of `text`, however long. */
  isTruncatable?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  onPress?(): unknown;
}

/** A row of a `Card` that has `styles.rowGroup`. */
export function SummaryRow({
  caption,
  text = '',
  placeholder,
  isTruncatable = true,
  icon,
  trailingIcon = 'chevron-right',
  onPress,
}: SummaryRowProps) {
  const Container = onPress ? Touchable : View;
  const content = text.trim();

  return (
    <View style={styles.row}>
      <Divider />
      <Container
        accessible
        aria-label={[caption, content || placeholder].filter(Boolean).join(', ')}
        onPress={onPress && (() => void onPress())}
        style={styles.rowContent}
      >
        {icon && <Icon name={icon} size={20} color={content ? 'primary' : 'textSecondary'} />}
        <View style={styles.rowText}>
          {caption !== undefined && <AppText variant="caption">{caption}</AppText>}
          <AppText
            numberOfLines={isTruncatable ? MAX_LINE_COUNT : undefined}
            color={content ? 'text' : 'textSecondary'}
          >
            {content || placeholder}
          </AppText>
        </View>
        {onPress && <Icon name={trailingIcon} size={20} color="textSecondary" />}
      </Container>
    </View>
  );
}
