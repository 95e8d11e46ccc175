/** A deterministic value in [0, 1) for a list of integers. */
export function hashToUnit(...integers: number[]): number {
  let state = 0x9e3779b9;
  for (const integer of integers) {
    state = Math.imul(state ^ integer, 0x85ebca6b);
    state = Math.imul(state ^ (state >>> 13), 0xc2b2ae35);
    state ^= state >>> 16;
  }
  return (state >>> 0) / 2 ** 32;
}

/**
 * Two-dimensional value noise in [0, 1), with features about one unit wide.
 * Each distinct list of integer `keys` selects an independent field.
 */
export function sampleNoise(keys: readonly number[], x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);

  function sampleRow(rowIndex: number): number {
    const left = hashToUnit(...keys, column, rowIndex);
    const right = hashToUnit(...keys, column + 1, rowIndex);
    return interpolateSmoothly(left, right, x - column);
  }

  return interpolateSmoothly(sampleRow(row), sampleRow(row + 1), y - row);
}

/** Smoothstep interpolation. `fraction` runs from 0 at `from` to 1 at `to`. */
export function interpolateSmoothly(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction * fraction * (3 - 2 * fraction);
}
