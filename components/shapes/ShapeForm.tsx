import { type ReactNode, useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDoubleTapShield } from '@/components/ui/DoubleTapShield';
import { FormScroller } from '@/components/ui/FormScroller';
import { IconTile } from '@/components/ui/IconTile';
import { leavePage } from '@/components/ui/leave-page';
import { PageFrame } from '@/components/ui/PageFrame';
import { TextButton } from '@/components/ui/TextButton';
import { useMeasuredSize } from '@/components/ui/use-measured-size';
import { useSafeSize } from '@/components/ui/use-safe-size';
import { useTextRoom } from '@/components/ui/use-text-room';
import { Words } from '@/components/ui/Words';
import type { ShapeId } from '@/constants/shape-drawings';
import { GAP } from '@/constants/tokens';
import { useApp } from '@/context/app';
import { useWording } from '@/context/wording';
import { valueCommand } from '@/lib/engine/calculation';
import { quantityOf, SHAPES } from '@/lib/geometry/shapes';
import { type FieldTexts, solveForm } from '@/lib/geometry/solve-form';
import type { Letter } from '@/lib/geometry/dimensions';
import { DimensionFields } from './DimensionFields';
import { FormAnswer } from './FormAnswer';
import { QuantitySelector } from './QuantitySelector';
import { ShapeDiagram } from './ShapeDiagram';

/** With less height than this, the answer leaves the scrolling body to stand beside Send. */
const ROOMY_HEIGHT = 680;
const COMPACT_SEND_WIDTH = 116;

export function ShapeForm({ shapeId }: { shapeId: ShapeId }): ReactNode {
  const { actions } = useApp();
  const { t, language } = useWording();
  const { contentWidth } = useTextRoom();
  const screen = useSafeSize();
  const [room, onLayout] = useMeasuredSize();
  const [quantity, setQuantity] = useState(() => quantityOf(shapeId));
  const [texts, setTexts] = useState<FieldTexts>({});
  const [focused, setFocused] = useState<Letter | null>(null);
  const onType = useCallback(
    (letter: Letter, text: string) => setTexts((current) => ({ ...current, [letter]: text })),
    [],
  );
  const hasSent = useRef(false);
  useDoubleTapShield();

  const { fields, formula, result } = solveForm(shapeId, quantity, texts, language);
  const figureId = quantity.figure?.id ?? SHAPES[shapeId].figureId ?? shapeId;
  const { height } = room ?? screen;
  const compact = height < ROOMY_HEIGHT;
  const answerWidth = compact ? contentWidth - COMPACT_SEND_WIDTH - GAP.small : contentWidth;
  const answer = (
    <FormAnswer formula={formula} result={result} width={answerWidth} compact={compact} />
  );

  function send(): void {
    if (!result || hasSent.current) return;
    hasSent.current = true;
    actions.send(valueCommand(result, 'derived'));
    leavePage();
  }

  return (
    <PageFrame
      title={t(`shape.${figureId}`)}
      leading={
        <IconTile
          icon="close"
          label={t('common.close')}
          testID="back"
          onPress={() => leavePage()}
        />
      }
    >
      <View style={styles.room} onLayout={onLayout}>
        <FormScroller>
          <ShapeDiagram
            shapeId={figureId}
            lit={focused}
            height={Math.max(90, Math.min(180, height * 0.22))}
          />
          <QuantitySelector shapeId={shapeId} chosen={quantity} onChoose={setQuantity} />
          <DimensionFields fields={fields} focused={focused} onFocus={setFocused} onType={onType} />
          {quantity.withHeight && (
            <Words kind="small" tone="quietInk">
              {t('form.heightShortcut')}
            </Words>
          )}
          {!compact && answer}
        </FormScroller>
        <View style={styles.footer}>
          {compact && answer}
          <TextButton
            look="filled"
            label={t('form.send')}
            testID="form-send"
            disabled={!result}
            onPress={send}
            style={styles.send}
          />
        </View>
      </View>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1 },
  footer: {
    flexDirection: 'row',
    gap: GAP.small,
    paddingHorizontal: GAP.large,
    paddingTop: GAP.small,
    paddingBottom: GAP.medium,
  },
  send: { flex: 1, minHeight: 54, paddingHorizontal: GAP.small },
});
