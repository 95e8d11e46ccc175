export const FACTORS = ['snow', 'weather', 'price', 'lodging', 'distance'] as const;
export type Factor = (typeof FACTORS)[number];

export const MAX_WEIGHT = 5;

/** Integers from 0 to `MAX_WEIGHT`. */
export type Weights = Record<Factor, number>;

export const DEFAULT_WEIGHTS: Weights = { snow: 3, weather: 3, price: 3, lodging: 3, distance: 3 };

/** Sets the weight of each factor outside `activeFactors` to 0. */
export function getEffectiveWeights(weights: Weights, activeFactors: readonly Factor[]): Weights {
  const effectiveWeights = { snow: 0, weather: 0, price: 0, lodging: 0, distance: 0 };
  for (const factor of activeFactors) effectiveWeights[factor] = weights[factor];
  return effectiveWeights;
}

export function areWeightsEqual(first: Weights, second: Weights): boolean {
  return FACTORS.every((factor) => first[factor] === second[factor]);
}
