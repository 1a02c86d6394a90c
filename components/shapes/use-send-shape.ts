import { useRef } from 'react';
import { goBackTo } from '@/components/ui/navigation';
import { useApp } from '@/context/app';
import type { Amount, ErrorCode } from '@/lib/engine/arithmetic';
import { replaceStep } from '@/lib/engine/edit';
import { valueOperand } from '@/lib/engine/operand';
import type { SentShape } from '@/lib/geometry/sent-shape';
import type { EditTarget } from '@/lib/tape/step-draft';

/** There is no `send` while there is no result, or while it would cause `error`. */
type Sending = { send?: () => void; error?: ErrorCode };

/** Send enters the result, or replaces the number on the tape that the form was opened for. */
export function useSendShape(
  shape: SentShape,
  result: Amount | null,
  replacing: EditTarget | null,
): Sending {
  const { actions, tape } = useApp();
  const hasSent = useRef(false);
  if (!result) return {};

  const value = valueOperand(result, 'derived', shape);
  const edit =
    replacing &&
    replaceStep(replacing.calculation, replacing.index, {
      ...replacing.step,
      operand: { ...value, modifiers: replacing.step.operand.modifiers },
    });
  if (edit && !edit.ok) return { error: edit.error };

  return {
    send() {
      if (hasSent.current) return;
      hasSent.current = true;
      if (edit) tape.saveEdit(edit.calculation);
      else actions.send({ type: 'value', value });
      actions.rememberShape(shape);
      goBackTo();
    },
  };
}
