import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { IconButton } from '../../components/IconButton';
import { useBottomInset } from '../../components/useBottomInset';
import { useStyles } from './styles';
import { clampTransform, fitInside, zoomAroundPoint, type ZoomBounds, type ZoomTransform } from './zoomTransform';

const IDENTITY: ZoomTransform = { scale: 1, x: 0, y: 0 };
const ZOOM_STEP = 2.5;
/** Leaves the left edge to the iOS back swipe. */
const PAN_HIT_SLOP = { left: -30 };

interface ZoomableImageProps {
  uri: string;
  accessibilityLabel: string;
  onError(): void;
}

export function ZoomableImage({ uri, accessibilityLabel, onError }: ZoomableImageProps) {
  const { t } = useTranslation('files');
  const styles = useStyles();
  const bottom = useBottomInset() + 12;
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [imageSize, setImageSize] = useState<ZoomBounds['content']>();
  const bounds = { viewport, content: imageSize ? fitInside(imageSize, viewport) : viewport };
  const transform = useSharedValue({ ...IDENTITY });

  const pinch = usePinchGesture({
    testID: 'imagePinch',
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      transform.set(zoomAroundPoint(transform.get(), scaleChange, { x: focalX, y: focalY }, bounds));
    },
  });
  const pan = usePanGesture({
    testID: 'imagePan',
    averageTouches: true,
    hitSlop: PAN_HIT_SLOP,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = transform.get();
      transform.set(clampTransform({ scale, x: x + changeX, y: y + changeY }, bounds));
    },
  });
  const doubleTap = useTapGesture({
    testID: 'imageDoubleTap',
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: (point) => {
      'worklet';
      const isZoomed = transform.get().scale > 1;
      transform.set(withTiming(isZoomed ? IDENTITY : zoomAroundPoint(IDENTITY, ZOOM_STEP, point, bounds)));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function zoomAroundCenter(factor: number) {
    const center = { x: viewport.width / 2, y: viewport.height / 2 };
    transform.set(withTiming(zoomAroundPoint(transform.get(), factor, center, bounds)));
  }

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} onLayout={(event) => setViewport(event.nativeEvent.layout)} style={styles.viewport}>
          <Animated.View accessible role="img" aria-label={accessibilityLabel} style={[styles.content, zoomStyle]}>
            <Image
              source={{ uri }}
              resizeMode="contain"
              onLoad={(event) => setImageSize(event.nativeEvent.source)}
              onError={onError}
              style={styles.image}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={[styles.zoomButtons, { bottom }]}>
        <IconButton icon="magnify-minus-outline" label={t('zoomOut')} onPress={() => zoomAroundCenter(1 / ZOOM_STEP)} />
        <IconButton icon="magnify-plus-outline" label={t('zoomIn')} onPress={() => zoomAroundCenter(ZOOM_STEP)} />
      </View>
    </>
  );
}
