import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { mersenne } from "pure-rand/generator/mersenne";

export type Random = {
  /** Uniform in [min, max). */
  drawUniform(min: number, max: number): number;
  /** Standard normal. */
  drawGaussian(): number;
  /** -1 or 1. */
  drawSign(): number;
};

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  const drawUnit = () => uniformFloat64(generator);
  return {
    drawUniform: (min, max) => min + (max - min) * drawUnit(),
    drawGaussian: () => Math.sqrt(-2 * Math.log(1 - drawUnit())) * Math.cos(2 * Math.PI * drawUnit()),
    drawSign: () => (drawUnit() < 0.5 ? -1 : 1),
  };
}
