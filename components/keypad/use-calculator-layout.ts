import { useMemo } from 'react';
import { useSafeSize } from '@/components/ui/use-safe-size';
import { useAppState } from '@/context/app';
import { type CalculatorLayout, layOutCalculator } from '@/lib/layout/calculator-layout';

export function useCalculatorLayout(): CalculatorLayout {
  const { width, height } = useSafeSize();
  const leftHanded = useAppState((state) => state.settings.leftHanded);
  return useMemo(
    () => layOutCalculator({ width, height }, leftHanded),
    [width, height, leftHanded],
  );
}
