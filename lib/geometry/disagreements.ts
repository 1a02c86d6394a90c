/** Finds dimensions that are possible one by one but contradict each other. They never block Send. */
import type { Amount } from '@/lib/engine/arithmetic';
import type { Lengths } from './dimensions';
import { heronArea } from './heron';

/** `amount` is what the message quotes. */
export type Disagreement = {
  code: 'areaFromSides' | 'heightFromSides' | 'legsDiffer';
  amount: Amount;
};
export type CrossCheck = (lengths: Partial<Lengths>, isForArea: boolean) => Disagreement | null;

const TOLERANCE = 0.05;
const LEG_TOLERANCE = 0.01;

function isNear(value: Amount, expected: Amount, tolerance: number): boolean {
  return value.minus(expected).abs().lessThanOrEqualTo(expected.times(tolerance));
}

export const crossCheckTriangle: CrossCheck = ({ a, b, c, h }, isForArea) => {
  if (!a || !b || !c || !h) return null;
  const area = heronArea(a, b, c);
  const height = area.times(2).div(b);
  if (isNear(h, height, TOLERANCE)) return null;
  return isForArea
    ? { code: 'areaFromSides', amount: area }
    : { code: 'heightFromSides', amount: height };
};

/** Whether a trapezoid of this height and with this leg has about that other leg. */
function legsFit(h: Amount, overhang: Amount, leg: Amount, otherLeg: Amount): boolean {
  const run = leg.pow(2).minus(h.pow(2)).clampedTo(0, Infinity).sqrt();
  return [overhang.minus(run), overhang.plus(run)].some((otherRun) =>
    isNear(otherRun.pow(2).plus(h.pow(2)).sqrt(), otherLeg, LEG_TOLERANCE),
  );
}

export const crossCheckTrapezoid: CrossCheck = ({ a, b, c, d, h }) => {
  if (!a || !b || !c || !d) return null;
  // The legs and the difference of the bases form a triangle as high as the trapezoid.
  const overhang = a.minus(c).abs();
  const [shorter, longer] = b.lessThan(d) ? [b, d] : [d, b];
  const reach = shorter.plus(overhang);
  if (!longer.lessThan(reach)) {
    return isNear(longer, reach, TOLERANCE)
      ? null
      : { code: 'legsDiffer', amount: longer.minus(shorter) };
  }
  const height = heronArea(overhang, b, d).times(2).div(overhang);
  if (!h || isNear(h, height, TOLERANCE)) return null;
  // With nearly equal bases, a millimetre on a leg moves that height a long way.
  return legsFit(h, overhang, b, d) || legsFit(h, overhang, d, b)
    ? null
    : { code: 'heightFromSides', amount: height };
};
