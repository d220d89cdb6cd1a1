import { createThemedStyles, GUTTER, RADIUS } from '../../theme';

export const useStyles = createThemedStyles((colors) => ({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
  // Both platforms decode a local image at its layout size. Twice the viewport keeps small print legible when zoomed.
  image: {
    position: 'absolute',
    top: '-50%',
    left: '-50%',
    width: '200%',
    height: '200%',
    transform: [{ scale: 0.5 }],
  },
  zoomButtons: {
    position: 'absolute',
    right: GUTTER,
    flexDirection: 'row',
    paddingHorizontal: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceRaised,
  },
}));
