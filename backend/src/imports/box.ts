/** A pixel rectangle. `right` and `bottom` are exclusive. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function getWidth(box: Box): number {
  return box.right - box.left;
}

export function getHeight(box: Box): number {
  return box.bottom - box.top;
}

export function mergeBoxes(boxes: Box[]): Box {
  return boxes.reduce((merged, box) => ({
    left: Math.min(merged.left, box.left),
    top: Math.min(merged.top, box.top),
    right: Math.max(merged.right, box.right),
    bottom: Math.max(merged.bottom, box.bottom),
  }));
}

/** Negative when the boxes overlap horizontally. */
export function getHorizontalGap(first: Box, second: Box): number {
  return Math.max(first.left, second.left) - Math.min(first.right, second.right);
}

/** Negative when the boxes overlap vertically. */
export function getVerticalGap(first: Box, second: Box): number {
  return Math.max(first.top, second.top) - Math.min(first.bottom, second.bottom);
}

export function isOnSameLine(first: Box, second: Box): boolean {
  return -getVerticalGap(first, second) > 0.3 * Math.min(getHeight(first), getHeight(second));
}

/** False for an icon, an initial or noise. */
export function isWordShaped(box: Box): boolean {
  return getWidth(box) >= 2 * getHeight(box);
}

export function hasSameRightEdge(first: Box, second: Box): boolean {
  return Math.abs(first.right - second.right) <= getHeight(second) / 4;
}
