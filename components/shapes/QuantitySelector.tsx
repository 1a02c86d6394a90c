import { memo, type ReactNode } from 'react';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { ShapeId } from '@/constants/shape-drawings';
import { useTranslation } from '@/context/translation';
import { type Quantity, quantityOf, SHAPES } from '@/lib/geometry/shapes';

type Props = { shapeId: ShapeId; value: Quantity; onChange: (quantity: Quantity) => void };

export const QuantitySelector = memo(function QuantitySelector({
  shapeId,
  value,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      accessibilityLabel={t('form.quantity')}
      options={SHAPES[shapeId].quantities.map(({ id }) => id)}
      value={value.id}
      getLabel={(id) => t(`quantity.${id}`)}
      onChange={(id) => onChange(quantityOf(shapeId, id))}
      testIDPrefix="quantity"
    />
  );
});
