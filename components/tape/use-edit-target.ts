import { useAppState } from '@/context/app';
import type { EditTarget } from '@/lib/tape/step-draft';

/** The calculation's step at an index, if there is one. */
export function useEditTarget(index: number = -1): EditTarget | null {
  const calculation = useAppState((state) => state.calculation);
  if (calculation.phase === 'failed') return null;
  const step = calculation.steps[index];
  return step ? { calculation, index, step } : null;
}
