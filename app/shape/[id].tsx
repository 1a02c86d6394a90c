import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ShapeForm } from '@/components/shapes/ShapeForm';
import { useEditTarget } from '@/components/tape/use-edit-target';
import { SHAPE_IDS } from '@/constants/shape-drawings';
import { BINARY_OPERATORS } from '@/lib/engine/calculation';
import { shapeEditTarget } from '@/lib/tape/step-draft';

/** From the tape, `step` names the number to replace, and `operator` the one chosen for it there. */
export default function ShapeRoute(): ReactNode {
  const params = useLocalSearchParams();
  const shapeId = SHAPE_IDS.find((known) => known === params.id);
  const operator = BINARY_OPERATORS.find((known) => known === params.operator);
  const target = useEditTarget(Number(params.step));
  if (!shapeId) return <Redirect href="/" />;
  return (
    <ShapeForm
      key={shapeId}
      shapeId={shapeId}
      replacing={target && shapeEditTarget(target, shapeId, operator)}
    />
  );
}
