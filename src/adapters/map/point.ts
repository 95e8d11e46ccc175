/** Screen coordinates in points, with `y` increasing downwards. */
export type Point = { x: number; y: number };

export function getPointDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}
