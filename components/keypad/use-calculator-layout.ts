import { useMemo } from 'react';
import { useSafeAreaSize } from '@/components/ui/use-safe-area-size';
import { useAppState } from '@/context/app';
import { type CalculatorLayout, getCalculatorLayout } from '@/lib/layout/calculator-layout';

export function useCalculatorLayout(): CalculatorLayout {
  const { width, height } = useSafeAreaSize();
  const leftHanded = useAppState((state) => state.settings.leftHanded);
  return useMemo(
    () => getCalculatorLayout({ width, height }, leftHanded),
    [width, height, leftHanded],
  );
}
