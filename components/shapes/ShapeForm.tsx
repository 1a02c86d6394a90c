import { type ReactNode, useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useDoubleTapShield } from '@/components/ui/DoubleTapShield';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { IconButton } from '@/components/ui/IconButton';
import { goBackTo } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import { useMeasuredSize } from '@/components/ui/use-measured-size';
import { useSafeAreaSize } from '@/components/ui/use-safe-area-size';
import { useTextLayout } from '@/components/ui/use-text-layout';
import type { ShapeId } from '@/constants/shape-drawings';
import { SPACE } from '@/constants/tokens';
import { useApp } from '@/context/app';
import { useTranslation } from '@/context/translation';
import { valueCommand } from '@/lib/engine/calculation';
import type { Letter } from '@/lib/geometry/dimensions';
import { quantityOf, SHAPES } from '@/lib/geometry/shapes';
import { type FieldTexts, solveForm } from '@/lib/geometry/solve-form';
import { DimensionFields } from './DimensionFields';
import { FormResult } from './FormResult';
import { QuantitySelector } from './QuantitySelector';
import { ShapeDiagram } from './ShapeDiagram';

/** With less height than this, the answer leaves the scrolling body to stand beside Send. */
const REGULAR_HEIGHT = 680;
const COMPACT_SEND_WIDTH = 116;

export function ShapeForm({ shapeId }: { shapeId: ShapeId }): ReactNode {
  const { actions } = useApp();
  const { t, language } = useTranslation();
  const { contentWidth } = useTextLayout();
  const screen = useSafeAreaSize();
  const [room, onLayout] = useMeasuredSize();
  const [quantity, setQuantity] = useState(() => quantityOf(shapeId));
  const [texts, setTexts] = useState<FieldTexts>({});
  const [focused, setFocused] = useState<Letter | null>(null);
  const onChangeText = useCallback(
    (letter: Letter, text: string) => setTexts((current) => ({ ...current, [letter]: text })),
    [],
  );
  const hasSent = useRef(false);
  useDoubleTapShield();

  const { fields, formula, result } = solveForm(shapeId, quantity, texts, language);
  const figureId = quantity.figure?.id ?? SHAPES[shapeId].figureId ?? shapeId;
  const { height } = room ?? screen;
  const compact = height < REGULAR_HEIGHT;
  const answerWidth = compact ? contentWidth - COMPACT_SEND_WIDTH - SPACE.sm : contentWidth;
  const answer = (
    <FormResult formula={formula} result={result} width={answerWidth} compact={compact} />
  );

  function send(): void {
    if (!result || hasSent.current) return;
    hasSent.current = true;
    actions.send(valueCommand(result, 'derived'));
    goBackTo();
  }

  return (
    <Screen
      title={t(`shape.${figureId}`)}
      headerLeft={
        <IconButton
          icon="close"
          label={t('common.close')}
          testID="back"
          onPress={() => goBackTo()}
        />
      }
    >
      <View style={styles.room} onLayout={onLayout}>
        <FormScrollView>
          <ShapeDiagram
            shapeId={figureId}
            highlighted={focused}
            height={Math.max(90, Math.min(180, height * 0.22))}
          />
          <QuantitySelector shapeId={shapeId} value={quantity} onChange={setQuantity} />
          <DimensionFields
            fields={fields}
            focused={focused}
            onFocus={setFocused}
            onChangeText={onChangeText}
          />
          {quantity.withHeight && (
            <AppText variant="small" color="textSecondary">
              {t('form.heightShortcut')}
            </AppText>
          )}
          {!compact && answer}
        </FormScrollView>
        <View style={styles.footer}>
          {compact && answer}
          <Button
            variant="filled"
            label={t('form.send')}
            testID="form-send"
            disabled={!result}
            onPress={send}
            style={styles.send}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1 },
  footer: {
    flexDirection: 'row',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.md,
  },
  send: { flex: 1, minHeight: 54, paddingHorizontal: SPACE.sm },
});
