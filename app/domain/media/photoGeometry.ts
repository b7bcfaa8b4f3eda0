import { LIMITS } from '@marketplace/contract/limits';

export interface Size {
  width: number;
  height: number;
}

/** A part of a picture, by its edges as shares from 0 to 1. */
export interface CropFrame {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export type Retouch = { crop?: CropFrame; quarterTurn?: never } | { crop?: never; quarterTurn: true };

/** A retouch, or for an avatar the middle square, at most `squareEdge` wide. */
export type Shaping = Partial<{ crop: CropFrame; quarterTurn: true; squareEdge: number }>;

export const WHOLE_PICTURE: CropFrame = { left: 0, top: 0, right: 1, bottom: 1 };
const SMALLEST_SHARE = 0.15;

const clamp = (value: number, min: number, max: number) => Math.min(Math.max(value, min), max);

/** The size to upload: never enlarged. */
function uploadSize({ width, height }: Size, longEdge: number = LIMITS.photoLongEdge): Size {
  const scale = Math.min(1, longEdge / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

export function pixelsIn(frame: CropFrame, { width, height }: Size): Size & { originX: number; originY: number } {
  const originX = Math.floor(frame.left * width);
  const originY = Math.floor(frame.top * height);
  return {
    originX,
    originY,
    width: clamp(Math.round((frame.right - frame.left) * width), 1, width - originX),
    height: clamp(Math.round((frame.bottom - frame.top) * height), 1, height - originY),
  };
}

/** The largest frame of that width-to-height ratio, in the middle of the picture. */
export function centredFrame(ratio: number, { width, height }: Size): CropFrame {
  const left = Math.max(0, (1 - (height * ratio) / width) / 2);
  const top = Math.max(0, (1 - width / ratio / height) / 2);
  return { left, top, right: 1 - left, bottom: 1 - top };
}

// A picture that is small already is shown enlarged, or is being compressed once more. See docs/adr/photos-as-webp.md.
const WEBP_QUALITY = { shrunk: 0.6, small: 0.8 };

/** The part of a picture to keep, the size to give it before any turn, and the quality of its WebP. */
export function cutOf(picture: Size, { crop = WHOLE_PICTURE, squareEdge }: Shaping) {
  const part = pixelsIn(squareEdge ? centredFrame(1, picture) : crop, picture);
  const size = uploadSize(part, squareEdge);
  return { part, size, quality: size.width < part.width ? WEBP_QUALITY.shrunk : WEBP_QUALITY.small };
}

export type FrameGrip = 'whole' | readonly ['left' | 'right', 'top' | 'bottom'];

/** The frame once it, or one of its corners, has been dragged. It stays inside the picture. */
export function draggedFrame(frame: CropFrame, grip: FrameGrip, dx: number, dy: number): CropFrame {
  const { left, top, right, bottom } = frame;
  if (grip === 'whole') {
    const [x, y] = [clamp(dx, -left, 1 - right), clamp(dy, -top, 1 - bottom)];
    return { left: left + x, top: top + y, right: right + x, bottom: bottom + y };
  }
  const edges = {
    left: clamp(left + dx, 0, Math.max(0, right - SMALLEST_SHARE)),
    right: clamp(right + dx, left + SMALLEST_SHARE, 1),
    top: clamp(top + dy, 0, Math.max(0, bottom - SMALLEST_SHARE)),
    bottom: clamp(bottom + dy, top + SMALLEST_SHARE, 1),
  };
  return { ...frame, [grip[0]]: edges[grip[0]], [grip[1]]: edges[grip[1]] };
}
