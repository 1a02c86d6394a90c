import type { ReactNode } from 'react';
import type { TapePlace } from '@/lib/store/state';
import { StepEditor } from './StepEditor';
import { TapeSheet } from './TapeSheet';
import { useEditTarget } from './use-edit-target';

/** The tape's list, or the editor of the number that was tapped in it. */
export function Tape({ editedStep, scrollOffset }: TapePlace): ReactNode {
  const target = useEditTarget(editedStep);
  return target ? <StepEditor target={target} /> : <TapeSheet scrollOffset={scrollOffset} />;
}
