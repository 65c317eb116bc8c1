export interface Point {
  x: number;
  y: number;
}

export interface Frame extends Point {
  width: number;
  height: number;
}

const AUTO_SCROLL_MARGIN = 48;
const MAX_AUTO_SCROLL_STEP = 16;

/** The right and bottom edges are exclusive, so a point lies in at most one of adjacent frames. */
export function containsPoint({ x, y, width, height }: Frame, point: Point): boolean {
  return point.x >= x && point.x < x + width && point.y >= y && point.y < y + height;
}

/** The distance to scroll per frame. It grows as `pointerY` nears the viewport's top or bottom. */
export function getAutoScrollStep(viewport: Frame, pointerY: number): number {
  const topOverlap = Math.min(0, pointerY - viewport.y - AUTO_SCROLL_MARGIN);
  const bottomOverlap = Math.max(0, pointerY - viewport.y - viewport.height + AUTO_SCROLL_MARGIN);
  const ratio = Math.max(-1, Math.min(1, (topOverlap + bottomOverlap) / AUTO_SCROLL_MARGIN));
  return ratio * MAX_AUTO_SCROLL_STEP;
}
