import { createThemedStyles, getTint, GUTTER, MIN_TARGET_SIZE, RADIUS, TEXT_VARIANTS } from '../../theme';

export const COMPOSER_PADDING = 8;

const LIST_PADDING = 12;
const ATTACHMENT_WIDTH = 220;
const ROUND_BUTTON = {
  width: MIN_TARGET_SIZE,
  height: MIN_TARGET_SIZE,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: RADIUS.pill,
} as const;

export const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  listContent: { paddingHorizontal: LIST_PADDING, paddingVertical: 6 },
  listFooter: { padding: 16 },
  emptyContent: { flexGrow: 1 },
  centeredText: { textAlign: 'center' },
  scrollButton: {
    ...ROUND_BUTTON,
    position: 'absolute',
    right: LIST_PADDING,
    bottom: 8,
    backgroundColor: colors.surfaceSelected,
    boxShadow: `0 2px 6px -2px ${colors.scrim}`,
  },
  daySeparator: {
    alignSelf: 'center',
    marginTop: 14,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.control,
  },

  bubble: {
    maxWidth: '84%',
    minWidth: 88,
    gap: 2,
    marginTop: 3,
    paddingHorizontal: 12,
    paddingTop: 8,
    paddingBottom: 6,
    borderRadius: RADIUS.button,
  },
  firstBubble: { marginTop: 10 },
  self: { alignSelf: 'flex-end', borderBottomRightRadius: 4, backgroundColor: getTint(colors.primary) },
  colleague: { alignSelf: 'flex-start', borderBottomLeftRadius: 4, backgroundColor: getTint(colors.info) },
  patient: { alignSelf: 'flex-start', borderBottomLeftRadius: 4, backgroundColor: colors.surface },
  bubbleFooter: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: 4 },
  refusal: { alignItems: 'flex-end', gap: 6, paddingTop: 4, paddingBottom: 6 },
  refusalText: { textAlign: 'right' },
  refusalActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8 },

  attachment: { width: ATTACHMENT_WIDTH, maxWidth: '100%', gap: 6, marginVertical: 4 },
  image: { width: '100%', aspectRatio: 4 / 3, borderRadius: 10, backgroundColor: colors.control },
  imageFallback: { alignItems: 'center', justifyContent: 'center', gap: 6, padding: 12 },
  file: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
    borderRadius: 10,
    backgroundColor: colors.control,
  },

  composer: { gap: 8, paddingTop: COMPOSER_PADDING, paddingHorizontal: LIST_PADDING },
  composerRow: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  inputBox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderRadius: MIN_TARGET_SIZE / 2,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.divider}`,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    maxHeight: 132,
    paddingLeft: GUTTER - 4,
    paddingTop: 12,
    paddingBottom: 10,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: colors.text,
  },
  sendButton: { ...ROUND_BUTTON, backgroundColor: colors.primary },
  disabledSendButton: { backgroundColor: colors.control },
}));
