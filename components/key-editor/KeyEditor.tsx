import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ColorSwatches } from '@/components/keypad/ColorSwatches';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SheetHeader } from '@/components/ui/SheetHeader';
import { SPACE } from '@/constants/tokens';
import { useApp } from '@/context/app';
import { useTranslation } from '@/context/translation';
import { draftFrom, type KeyDraft, validateDraft } from '@/lib/keypad/key-draft';
import { emptyKey, KEY_TYPES, type ProgKey } from '@/lib/keypad/prog-keys';
import { KeyPreview } from './KeyPreview';
import { NumberFields } from './NumberFields';
import { OperationPicker } from './OperationPicker';

export function KeyEditor({ original }: { original: ProgKey }): ReactNode {
  const { actions } = useApp();
  const { t, language } = useTranslation();
  const [draft, setDraft] = useState(() => draftFrom(original, language));
  const [refusedSaves, setRefusedSaves] = useState(0);
  const validation = validateDraft(draft, original, language);
  const { key } = validation;
  const title = t('key.numbered', { number: original.slot + 1 });
  const change = (part: Partial<KeyDraft>): void =>
    setDraft((current) => ({ ...current, ...part }));

  function save(saved: ProgKey): void {
    actions.saveProgKey(saved);
    actions.closeOverlay();
  }

  return (
    <BottomSheet title={title} onDismiss={actions.closeOverlay}>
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
        {draft.type === 'number' && (
          <NumberFields
            draft={draft}
            validation={validation}
            refusedSaves={refusedSaves}
            onChange={change}
          />
        )}
        {draft.type === 'function' && (
          <OperationPicker value={draft.op} onChange={(op) => change({ op })} />
        )}
        {(draft.type === 'mem' || draft.type === 'empty') && (
          <AppText variant="small" color="textSecondary">
            {t(draft.type === 'mem' ? 'editor.aboutMemory' : 'editor.aboutEmpty')}
          </AppText>
        )}
        <ColorSwatches value={draft.colorIndex} onChange={(colorIndex) => change({ colorIndex })} />
      </FormScrollView>
      <View style={styles.actions}>
        <Button
          variant="danger"
          label={t('editor.clear')}
          testID="editor-clear"
          style={styles.action}
          onPress={() => save(emptyKey(original.slot))}
        />
        <Button
          variant="outlined"
          label={t('common.cancel')}
          testID="editor-cancel"
          style={styles.action}
          onPress={actions.closeOverlay}
        />
        <Button
          variant="filled"
          label={t('editor.save')}
          testID="editor-save"
          style={styles.action}
          onPress={() => (key ? save(key) : setRefusedSaves(refusedSaves + 1))}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.sm,
  },
  action: { flex: 1, paddingHorizontal: 0 },
});
