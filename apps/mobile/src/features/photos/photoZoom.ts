/** The geometry of a zoomed photo. The functions are worklets, which run on the UI thread. */

const MAX_SCALE = 5;

/** `x` and `y` are the offset of the photo's centre from the viewport's centre. */
type Zoom = { scale: number; x: number; y: number };

interface Viewport {
  width: number;
  height: number;
}

export const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** Limits the offset so that the scaled frame still covers the viewport. */
export function clampOffset({ scale, x, y }: Zoom, viewport: Viewport): Zoom {
  'worklet';
  const maxX = (viewport.width * (scale - 1)) / 2;
  const maxY = (viewport.height * (scale - 1)) / 2;
  return { scale, x: Math.min(Math.max(x, -maxX), maxX), y: Math.min(Math.max(y, -maxY), maxY) };
}

/** Multiplies the scale by `factor`, keeping the content at the viewport point `focal` in place. */
export function scaleAroundPoint(
  zoom: Zoom,
  factor: number,
  focal: { x: number; y: number },
  viewport: Viewport,
): Zoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_SCALE);
  const ratio = scale / zoom.scale;
  const x = zoom.x * ratio + (focal.x - viewport.width / 2) * (1 - ratio);
  const y = zoom.y * ratio + (focal.y - viewport.height / 2) * (1 - ratio);
  return clampOffset({ scale, x, y }, viewport);
}
