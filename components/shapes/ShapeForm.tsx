import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CloseButton } from '@/components/ui/CloseButton';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { goBackTo } from '@/components/ui/navigation';
import { HEADER_HEIGHT, Screen } from '@/components/ui/Screen';
import { useMeasuredHeight } from '@/components/ui/use-measured-height';
import { useSafeAreaSize } from '@/components/ui/use-safe-area-size';
import { useTextLayout } from '@/components/ui/use-text-layout';
import type { ShapeId } from '@/constants/shape-drawings';
import { SPACE } from '@/constants/tokens';
import { useAppState } from '@/context/app';
import { useTranslation } from '@/context/translation';
import { toFieldTexts, toSentShape } from '@/lib/geometry/sent-shape';
import { shapeOf } from '@/lib/tape/origin';
import type { EditTarget } from '@/lib/tape/step-draft';
import { DimensionFields } from './DimensionFields';
import { FormChips } from './FormChips';
import { FormResult } from './FormResult';
import { FormStatus } from './FormStatus';
import { QuantitySelector } from './QuantitySelector';
import { ShapeDiagram } from './ShapeDiagram';
import { useSendShape } from './use-send-shape';
import { useShapeForm } from './use-shape-form';

type Props = {
  shapeId: ShapeId;
  /** The number on the tape whose dimensions are being changed. */
  replacing: EditTarget | null;
};

/** With less height than this, the result leaves the scrolling body to stand beside Send. */
const REGULAR_HEIGHT = 740;
const COMPACT_SEND_WIDTH = 116;

export function ShapeForm({ shapeId, replacing }: Props): ReactNode {
  const { t, language } = useTranslation();
  const { contentWidth, fontScale } = useTextLayout();
  const [height, onLayout] = useMeasuredHeight(useSafeAreaSize().height - HEADER_HEIGHT);
  const lastSent = useAppState((state) => state.lastShapes[shapeId]);
  const replaced = replacing && shapeOf(replacing.step.operand);
  const form = useShapeForm(
    shapeId,
    (replaced ?? lastSent)?.quantityId,
    replaced ? toFieldTexts(replaced, language) : {},
  );
  const { quantity, fields, formula, result } = form;
  const { send, error } = useSendShape(
    toSentShape(shapeId, quantity.id, fields),
    result,
    replacing,
  );

  const figureId = quantity.figure?.id ?? shapeId;
  const compact = height < REGULAR_HEIGHT * fontScale;
  const resultWidth = compact ? contentWidth - COMPACT_SEND_WIDTH - SPACE.sm : contentWidth;
  const resultPanel = (
    <FormResult formula={formula} result={result} width={resultWidth} compact={compact} />
  );

  return (
    <Screen title={t(`shape.${figureId}`)} headerLeft={<CloseButton onPress={() => goBackTo()} />}>
      <View style={styles.body} onLayout={onLayout}>
        <FormScrollView>
          <ShapeDiagram
            shapeId={figureId}
            highlighted={form.focused}
            height={Math.max(90, Math.min(180, height * (fields.length > 4 ? 0.17 : 0.22)))}
          />
          <QuantitySelector shapeId={shapeId} value={quantity} onChange={form.setQuantity} />
          <DimensionFields form={form} />
          <FormChips form={form} lastSent={lastSent} />
          <AppText variant="small" color="textSecondary">
            {quantity.withHeight && `${t('form.heightShortcut')} `}
            {t('form.sameUnit')}
          </AppText>
          {!compact && resultPanel}
        </FormScrollView>
        <View style={styles.footer}>
          <FormStatus form={form} compact={compact} sendError={error} />
          <View style={styles.sendRow}>
            {compact && resultPanel}
            <Button
              variant="filled"
              label={t('form.send')}
              testID="form-send"
              disabled={!send}
              onPress={() => send?.()}
              style={styles.send}
            />
          </View>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  footer: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.md,
  },
  sendRow: { flexDirection: 'row', gap: SPACE.sm },
  send: { flex: 1, minHeight: 54, paddingHorizontal: SPACE.sm },
});
