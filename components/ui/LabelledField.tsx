import { type PropsWithChildren, type ReactNode, type Ref, use, useRef, useState } from 'react';
import { StyleSheet, type TextInput as NativeTextInput, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { CORNER, GAP, LARGEST_TEXT_SCALE, TOUCH_SIZE } from '@/constants/tokens';
import { useColours, useScheme } from '@/context/appearance';
import { FittedLine } from './FittedLine';
import { KeepInSightContext } from './FormScroller';
import { useAnnouncement } from './use-announcement';
import { useTextRoom } from './use-text-room';
import { Words } from './Words';

type Props = Pick<
  TextInputProps,
  'value' | 'onChangeText' | 'autoFocus' | 'inputMode' | 'returnKeyType' | 'onSubmitEditing'
> & {
  label: string;
  testID: string;
  /** What the field lies on, which its label is cut out of. */
  ground: 'page' | 'sheet';
  problem: string | null;
  note: string | null;
  /** A button at the far end of the field. */
  accessory?: ReactNode;
  inputRef?: Ref<NativeTextInput>;
  onFocusChange?: (focused: boolean) => void;
};

const NARROWEST_FIELD = 136;
const LABEL_SIZE = 12;

/** Lays fields out two to a row, or one where large text needs the width. */
export function FieldRows({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.rows}>{children}</View>;
}

export function LabelledField({
  label,
  ground,
  problem,
  note,
  accessory,
  inputRef,
  onFocusChange,
  ...input
}: Props): ReactNode {
  const colours = useColours();
  const scheme = useScheme();
  const keepInSight = use(KeepInSightContext);
  const { contentWidth, textScale } = useTextRoom();
  const box = useRef<View>(null);
  const [focused, setFocused] = useState(false);
  const half = Math.floor((contentWidth - GAP.small) / 2);
  const width = half < NARROWEST_FIELD * textScale ? contentWidth : half;
  const restingInk = focused ? colours.accent : colours.quietInk;
  const remark = problem ?? note;
  useAnnouncement(problem);

  function changeFocus(hasFocus: boolean): void {
    setFocused(hasFocus);
    onFocusChange?.(hasFocus);
    if (hasFocus) keepInSight(box.current);
  }

  return (
    <View
      ref={box}
      collapsable={false}
      style={[styles.field, { width, paddingTop: (LABEL_SIZE * textScale * 2) / 3 }]}
    >
      <View>
        <TextInput
          {...input}
          ref={inputRef}
          mode="outlined"
          aria-label={label}
          aria-invalid={problem !== null}
          error={problem !== null}
          autoComplete="off"
          autoCorrect={false}
          blurOnSubmit={input.returnKeyType !== 'next'}
          disableFullscreenUI
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
          onFocus={() => changeFocus(true)}
          onBlur={() => changeFocus(false)}
          style={[styles.input, { backgroundColor: colours[ground] }]}
          contentStyle={accessory ? styles.besideAccessory : undefined}
          outlineStyle={styles.outline}
        />
        {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
      </View>
      {/* Paper's own label rests inside an empty field at full size, where a long one is cut off. */}
      <FittedLine
        aria-hidden
        text={label}
        weight="medium"
        colour={problem === null ? restingInk : colours.danger}
        width={width - GAP.small}
        size={LABEL_SIZE * textScale}
        style={[styles.label, { backgroundColor: colours[ground] }]}
      />
      {remark !== null && (
        <Words
          kind="small"
          tone={problem === null ? 'quietInk' : 'danger'}
          role={problem === null ? undefined : 'alert'}
          testID={`${input.testID}-${problem === null ? 'note' : 'problem'}`}
          style={styles.remark}
        >
          {remark}
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: GAP.small },
  field: { flexGrow: 1 },
  input: { height: 52, fontSize: 18 },
  outline: { borderRadius: CORNER.control },
  besideAccessory: { paddingRight: TOUCH_SIZE },
  accessory: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
  label: {
    position: 'absolute',
    top: 0,
    left: GAP.small,
    paddingHorizontal: 3,
    pointerEvents: 'none',
  },
  remark: { paddingTop: GAP.tiny, paddingLeft: GAP.small },
});
