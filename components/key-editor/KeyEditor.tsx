import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { ColorSwatches } from '@/components/keypad/ColorSwatches';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { EditorActions } from '@/components/ui/EditorActions';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SheetHeader } from '@/components/ui/SheetHeader';
import { useTextLayout } from '@/components/ui/use-text-layout';
import { NEUTRAL } from '@/constants/key-colors';
import { SPACE } from '@/constants/tokens';
import { useApp } from '@/context/app';
import { useTranslation } from '@/context/translation';
import { draftFrom, type KeyDraft, validateDraft } from '@/lib/keypad/key-draft';
import { emptyKey, KEY_TYPES, type ProgKey } from '@/lib/keypad/prog-keys';
import { KeyExample } from './KeyExample';
import { KeyPreview } from './KeyPreview';
import { NumberFields } from './NumberFields';
import { OperationPicker } from './OperationPicker';
import { ValueChips } from './ValueChips';

/** The same for every type, so that the type row stays under the finger that has just tapped it. */
const SHEET_HEIGHT = 508;

export function KeyEditor({ original }: { original: ProgKey }): ReactNode {
  const { actions } = useApp();
  const { t, language } = useTranslation();
  const { fontScale } = useTextLayout();
  const valueInput = useRef<TextInput>(null);
  const labelInput = useRef<TextInput>(null);
  const [draft, setDraft] = useState(() => draftFrom(original, language));
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const validation = validateDraft(draft, original, language);
  const { key } = validation;
  const title = t('key.numbered', { number: original.slot + 1 });
  const change = (part: Partial<KeyDraft>): void =>
    setDraft((current) => ({ ...current, ...part }));

  function save(saved: ProgKey | null): void {
    if (saved) {
      actions.closeOverlay();
      actions.saveProgKey(saved);
    } else {
      setWasSubmitted(true);
      (validation.value.ok ? labelInput : valueInput).current?.focus();
    }
  }

  return (
    <BottomSheet
      title={title}
      height={SHEET_HEIGHT * Math.max(1, fontScale)}
      onDismiss={actions.closeOverlay}
    >
      <FormScrollView>
        <SheetHeader title={title} hint={t('editor.hint')}>
          <KeyPreview progKey={key} colorIndex={draft.colorIndex} />
        </SheetHeader>
        <SegmentedControl
          accessibilityLabel={t('editor.type')}
          options={KEY_TYPES}
          value={draft.type}
          getLabel={(type) => t(`keyType.${type}`)}
          onChange={(type) => change({ type })}
          testIDPrefix="type"
        />
        <View style={styles.typeFields}>
          {draft.type === 'number' && (
            <NumberFields
              draft={draft}
              validation={validation}
              wasSubmitted={wasSubmitted}
              valueInput={valueInput}
              labelInput={labelInput}
              onChange={change}
            />
          )}
          {draft.type === 'function' && (
            <OperationPicker value={draft.op} onChange={(op) => change({ op })} />
          )}
          <KeyExample progKey={key?.type === draft.type ? key : null} />
          {draft.type === 'number' && (
            <ValueChips original={original} onPress={(valueText) => change({ valueText })} />
          )}
          {draft.type === 'mem' && (
            <AppText variant="small" color="textSecondary">
              {t('editor.keepResult')}
            </AppText>
          )}
        </View>
        <ColorSwatches value={draft.colorIndex} onChange={(colorIndex) => change({ colorIndex })} />
      </FormScrollView>
      <EditorActions
        testIDPrefix="editor"
        destructive={{
          label: t('editor.clear'),
          testID: 'editor-clear',
          disabled: original.type === 'empty' && original.colorIndex === NEUTRAL,
          onPress: () => save(emptyKey(original.slot)),
        }}
        onCancel={actions.closeOverlay}
        onSave={() => save(key)}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ typeFields: { flexGrow: 1, gap: SPACE.md } });
