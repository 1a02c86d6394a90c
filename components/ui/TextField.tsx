import { type PropsWithChildren, type ReactNode, type Ref, use, useRef, useState } from 'react';
import { StyleSheet, type TextInput as NativeTextInput, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACE } from '@/constants/tokens';
import { useThemeColors, useThemeScheme } from '@/context/theme';
import { useTranslation } from '@/context/translation';
import { textWidth } from '@/lib/layout/fit-text';
import { AutoFitText } from './AutoFitText';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';
import { ScrollIntoViewContext } from './FormScrollView';
import { useTextLayout } from './use-text-layout';

export type TextFieldProps = Pick<
  TextInputProps,
  | 'value'
  | 'onChangeText'
  | 'autoFocus'
  | 'selectTextOnFocus'
  | 'inputMode'
  | 'returnKeyType'
  | 'onSubmitEditing'
> &
  FieldMessageProps & {
    label: string;
    /** The colour behind the field. The label uses it to cover the outline. */
    background: 'background' | 'surface';
    /** A button at the far end of the field. */
    right?: ReactNode;
    inputRef?: Ref<NativeTextInput>;
    onFocusChange?: (focused: boolean) => void;
  };

const MIN_FIELD_WIDTH = 136;
const FONT_SIZE = 18;
const LABEL_SIZE = 12;

/** Lays fields out two to a row, or one where long or large text needs the width. */
export function FieldGrid({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.rows}>{children}</View>;
}

export function TextField({
  label,
  background,
  error,
  helperText,
  right,
  inputRef,
  onFocusChange,
  ...input
}: TextFieldProps): ReactNode {
  const colors = useThemeColors();
  const scheme = useThemeScheme();
  const { t } = useTranslation();
  const scrollIntoView = use(ScrollIntoViewContext);
  const { contentWidth, fontScale } = useTextLayout();
  const box = useRef<View>(null);
  const [focused, setFocused] = useState(input.autoFocus ?? false);
  const half = Math.floor((contentWidth - SPACE.sm) / 2);
  const needed =
    textWidth(input.value ?? '', FONT_SIZE * fontScale) +
    SPACE.lg +
    (right ? MIN_TOUCH_SIZE : SPACE.lg);
  const width = half < Math.max(needed, MIN_FIELD_WIDTH * fontScale) ? contentWidth : half;
  const hasNext = input.returnKeyType === 'next';
  const labelColor = focused ? colors.primary : colors.textSecondary;

  function changeFocus(hasFocus: boolean): void {
    setFocused(hasFocus);
    onFocusChange?.(hasFocus);
    if (hasFocus) scrollIntoView(box.current);
  }

  return (
    <View
      ref={box}
      testID={`field-${input.testID}`}
      collapsable={false}
      style={[styles.field, { width, paddingTop: (LABEL_SIZE * fontScale * 2) / 3 }]}
    >
      <View>
        <TextInput
          {...input}
          ref={inputRef}
          mode="outlined"
          aria-label={label}
          aria-invalid={error !== null}
          error={error !== null}
          autoComplete="off"
          autoCorrect={false}
          blurOnSubmit={!hasNext}
          inputAccessoryViewButtonLabel={t(hasNext ? 'common.next' : 'common.done')}
          disableFullscreenUI
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={() => changeFocus(true)}
          onBlur={() => changeFocus(false)}
          style={[styles.input, { backgroundColor: colors[background] }]}
          contentStyle={right ? styles.besideRight : undefined}
          outlineStyle={styles.outline}
        />
        {right ? <View style={styles.right}>{right}</View> : null}
      </View>
      {/* Paper's own label rests inside an empty field at full size, where a long one is cut off. */}
      <AutoFitText
        aria-hidden
        text={label}
        weight="medium"
        color={error === null ? labelColor : colors.danger}
        width={width - SPACE.sm}
        size={LABEL_SIZE * fontScale}
        style={[styles.label, { backgroundColor: colors[background] }]}
      />
      <FieldMessage testID={input.testID} error={error} helperText={helperText} />
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: SPACE.sm },
  field: { flexGrow: 1 },
  input: { height: 52, fontSize: FONT_SIZE },
  outline: { borderRadius: RADIUS.control },
  besideRight: { marginRight: MIN_TOUCH_SIZE - SPACE.lg },
  right: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
  label: {
    position: 'absolute',
    top: 0,
    left: SPACE.sm,
    paddingHorizontal: 3,
    pointerEvents: 'none',
  },
});
