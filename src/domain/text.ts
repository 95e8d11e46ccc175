/** `String.length` counts UTF-16 units, which would count an emoji as two characters. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
