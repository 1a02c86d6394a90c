import type { Amount } from '@/lib/engine/arithmetic';

/** Taking the side from the longer of the other two first keeps the width of a thin sliver. */
function slack(side: Amount, one: Amount, other: Amount): Amount {
  return one.greaterThan(other) ? one.minus(side).plus(other) : other.minus(side).plus(one);
}

/** The area of a triangle from its sides. */
export function heronArea(a: Amount, b: Amount, c: Amount): Amount {
  const slacks = slack(a, b, c)
    .times(slack(b, a, c))
    .times(slack(c, a, b));
  return a.plus(b).plus(c).times(slacks).sqrt().div(4);
}
