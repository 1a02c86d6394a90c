import { router } from 'expo-router';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { EditorActions } from '@/components/ui/EditorActions';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { NumberField } from '@/components/ui/NumberField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SheetHeader } from '@/components/ui/SheetHeader';
import { FieldGrid } from '@/components/ui/TextField';
import { useTextLayout } from '@/components/ui/use-text-layout';
import { useApp } from '@/context/app';
import { useTranslation } from '@/context/translation';
import type { ErrorCode } from '@/lib/engine/arithmetic';
import { BINARY_OPERATORS } from '@/lib/engine/calculation';
import { type EditResult, removeLine } from '@/lib/engine/edit';
import { OPERATOR_SIGNS } from '@/lib/engine/expression';
import { lineIndexOf } from '@/lib/engine/lines';
import { rateOf } from '@/lib/engine/operand';
import { tryTotal } from '@/lib/engine/readout';
import { shapeOf } from '@/lib/tape/origin';
import {
  type EditTarget,
  type StepDraft,
  stepDraftFrom,
  validateStepDraft,
} from '@/lib/tape/step-draft';
import { describeStep } from '@/lib/tape/tape-lines';
import { TotalText } from './TotalText';

/** Corrects one number of the tape and its operator, or removes its line. */
export function StepEditor({ target }: { target: EditTarget }): ReactNode {
  const { calculation, index, step } = target;
  const { tape } = useApp();
  const translation = useTranslation();
  const { t, language } = translation;
  const { contentWidth } = useTextLayout();
  const [draft, setDraft] = useState(() => stepDraftFrom(step, language));
  const [refusal, setRefusal] = useState<{ error?: ErrorCode } | null>(null);
  const { value, edit } = validateStepDraft(draft, target, language);
  const errorCode = edit?.ok === false ? edit.error : refusal?.error;
  const error = errorCode ? t(`error.${errorCode}`) : null;
  const title = t('tape.line', { number: lineIndexOf(calculation.steps, index) + 1 });
  const shape = shapeOf(step.operand);

  // With `autoFocus`, iOS would not select the old number, and typing would add to it.
  const input = useRef<TextInput>(null);
  useEffect(() => input.current?.focus(), []);

  function change(part: Partial<StepDraft>): void {
    setDraft({ ...draft, ...part });
    setRefusal(null);
  }

  function submit(result: EditResult | null): void {
    if (result?.ok) tape.saveEdit(result.calculation);
    else setRefusal({ error: result?.error });
  }

  return (
    <BottomSheet title={title} onDismiss={tape.cancelEdit}>
      <FormScrollView>
        <SheetHeader title={title} hint={t('tape.was', { step: describeStep(step, translation) })}>
          <View style={styles.total}>
            <AppText aria-hidden variant="small" color="textSecondary">
              {t('tape.newTotal')}
            </AppText>
            <TotalText
              label={t('tape.newTotal')}
              total={edit?.ok ? tryTotal(edit.calculation.steps) : null}
              width={contentWidth * 0.55}
              size={22}
            />
          </View>
        </SheetHeader>
        {draft.operator && (
          <SegmentedControl
            accessibilityLabel={t('editor.operation')}
            options={BINARY_OPERATORS}
            value={draft.operator}
            getLabel={(operator) => OPERATOR_SIGNS[operator]}
            getAccessibilityLabel={(operator) => t(`key.${operator}`)}
            fontSize={20}
            onChange={(operator) => change({ operator })}
            testIDPrefix="tape-op"
          />
        )}
        {shape ? (
          <View>
            <Button
              variant="tinted"
              icon="resize-outline"
              label={t('tape.changeDimensions')}
              testID="tape-dimensions"
              onPress={() =>
                router.navigate({
                  pathname: '/shape/[id]',
                  params: { id: shape.shapeId, step: index, operator: draft.operator },
                })
              }
            />
            <FieldMessage testID="tape-dimensions" error={error} helperText={null} />
          </View>
        ) : (
          <FieldGrid>
            <NumberField
              testIDPrefix="tape"
              label={t(rateOf(step.operand) ? 'tape.rate' : 'editor.value')}
              inputRef={input}
              selectTextOnFocus
              returnKeyType="done"
              value={draft.valueText}
              reading={value}
              error={error}
              wasSubmitted={refusal !== null}
              onChangeText={(valueText) => change({ valueText })}
              onSubmitEditing={() => submit(edit)}
            />
          </FieldGrid>
        )}
      </FormScrollView>
      <EditorActions
        testIDPrefix="tape"
        destructive={{
          label: t('tape.remove'),
          testID: 'tape-remove',
          onPress: () => submit(removeLine(calculation, index)),
        }}
        onCancel={tape.cancelEdit}
        onSave={() => submit(edit)}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ total: { alignItems: 'flex-end' } });
