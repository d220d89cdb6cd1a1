import { createThemedStyles, GUTTER, MIN_TARGET_SIZE } from '../../theme';

export const COMPOSER_PADDING = 10;

export const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  listHeader: { gap: 10 },
  repliesHeading: { paddingHorizontal: 4, paddingTop: 6 },
  menuSpinner: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
  composer: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: COMPOSER_PADDING,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  replyInput: { minHeight: 48, maxHeight: 120 },
  sendButton: { alignSelf: 'flex-end', marginBottom: 2 },
}));
