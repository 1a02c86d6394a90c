import { type Calculation, type Command, openStep } from './calculation';
import { hasNoRoom } from './typing';

export type IgnoredReason =
  'calculationFull' | 'needsNumber' | 'alreadyPercentage' | 'secondPoint' | 'tooManyDigits';

/** For a key that changed nothing: why, if the user may have counted on it for the answer. */
export function whyIgnored(calculation: Calculation, { type }: Command): IgnoredReason | null {
  if (calculation.phase !== 'draft') return null;
  const open = openStep(calculation);
  if (type === 'function') return open ? 'alreadyPercentage' : 'needsNumber';
  if (type !== 'digit' && type !== 'point' && type !== 'value') return null;
  if (!open) return 'calculationFull';
  if (type === 'point' && open.operand.text.includes('.')) return 'secondPoint';
  return type !== 'value' && hasNoRoom(open.operand.text) ? 'tooManyDigits' : null;
}
