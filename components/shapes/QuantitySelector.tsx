import { memo, type ReactNode } from 'react';
import { Segments } from '@/components/ui/Segments';
import type { ShapeId } from '@/constants/shape-drawings';
import { useWording } from '@/context/wording';
import { type Quantity, quantityOf, SHAPES } from '@/lib/geometry/shapes';

type Props = { shapeId: ShapeId; chosen: Quantity; onChoose: (quantity: Quantity) => void };

export const QuantitySelector = memo(function QuantitySelector({
  shapeId,
  chosen,
  onChoose,
}: Props): ReactNode {
  const { t } = useWording();
  return (
    <Segments
      name={t('form.quantity')}
      choices={SHAPES[shapeId].quantities.map(({ id }) => id)}
      chosen={chosen.id}
      labelOf={(id) => t(`quantity.${id}`)}
      onChoose={(id) => onChoose(quantityOf(shapeId, id))}
      testIDPrefix="quantity"
    />
  );
});
