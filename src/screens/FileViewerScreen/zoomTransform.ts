const MAX_SCALE = 6;

/** `x` and `y` are the offset, in points, of the image's center from the viewport's center. */
export type ZoomTransform = {
  scale: number;
  x: number;
  y: number;
};

interface Size {
  width: number;
  height: number;
}

/** Returns the size of `image` when it is scaled to fit inside `viewport`. */
export function fitInside(image: Size, viewport: Size): Size {
  const scale = Math.min(viewport.width / image.width, viewport.height / image.height);
  return { width: image.width * scale, height: image.height * scale };
}

export interface ZoomBounds {
  viewport: Size;
  /** The displayed size of the image at scale 1. */
  content: Size;
}

function clampOffset(offset: number, contentLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = Math.max(0, (contentLength - viewportLength) / 2);
  return Math.min(Math.max(offset, -maxOffset), maxOffset);
}

/** Limits the offset, so that the image covers the viewport on each axis where it is large enough to. */
export function clampTransform({ scale, x, y }: ZoomTransform, { viewport, content }: ZoomBounds): ZoomTransform {
  'worklet';
  return {
    scale,
    x: clampOffset(x, content.width * scale, viewport.width),
    y: clampOffset(y, content.height * scale, viewport.height),
  };
}

/** Multiplies the scale by `factor`. The image stays fixed under `focalPoint`, which is in viewport coordinates. */
export function zoomAroundPoint(
  transform: ZoomTransform,
  factor: number,
  focalPoint: { x: number; y: number },
  bounds: ZoomBounds,
): ZoomTransform {
  'worklet';
  const scale = Math.min(Math.max(transform.scale * factor, 1), MAX_SCALE);
  const ratio = scale / transform.scale;
  const focalX = focalPoint.x - bounds.viewport.width / 2;
  const focalY = focalPoint.y - bounds.viewport.height / 2;
  const x = focalX + (transform.x - focalX) * ratio;
  const y = focalY + (transform.y - focalY) * ratio;
  return clampTransform({ scale, x, y }, bounds);
}
