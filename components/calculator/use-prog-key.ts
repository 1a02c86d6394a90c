import { useCallback } from 'react';
import { useApp } from '@/context/app';
import { useTranslation } from '@/context/translation';
import { capSize, cellAt, type KeyGrid } from '@/lib/keypad/grid';
import { progKeyLegend, progKeyName } from '@/lib/keypad/key-legends';
import type { ProgKey } from '@/lib/keypad/prog-keys';
import type { PressOutcome } from '@/lib/store/actions';

export type ProgKeyProps = { progKey: ProgKey; grid: KeyGrid };

type TouchKeyProps = {
  position: number;
  accessibilityLabel: string;
  testID: string;
  onPress: () => PressOutcome;
  onPressIn?: () => void;
  onLongPress: () => void;
  longPressLabel: string;
};

/** What `TouchKey` needs for a programmable key of any type. */
export function useProgKey({ progKey, grid }: ProgKeyProps): TouchKeyProps {
  const { actions } = useApp();
  const { t, language } = useTranslation();
  const { slot } = progKey;
  const legend = progKeyLegend(progKey, language, capSize(cellAt(slot, grid), grid).width);
  const prepareEditor = useCallback(
    () => actions.prepareOverlay({ kind: 'keyEditor', slot }),
    [actions, slot],
  );
  return {
    position: slot,
    accessibilityLabel: progKeyName(progKey, legend, t),
    longPressLabel: t('key.edit'),
    testID: `prog-${slot}`,
    onPress: useCallback(() => actions.pressProgKey(slot), [actions, slot]),
    onPressIn: progKey.type === 'empty' ? prepareEditor : undefined,
    onLongPress: useCallback(() => actions.editProgKey(slot), [actions, slot]),
  };
}
