import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ColourSwatches } from '@/components/keypad/ColourSwatches';
import { PREVIEW_SIZE } from '@/components/keypad/KeyCap';
import { ProgKeyCap } from '@/components/keypad/ProgKeyCap';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { FormScroller } from '@/components/ui/FormScroller';
import { Segments } from '@/components/ui/Segments';
import { SheetHeading } from '@/components/ui/SheetHeading';
import { TextButton } from '@/components/ui/TextButton';
import { Words } from '@/components/ui/Words';
import { GAP } from '@/constants/tokens';
import { useApp } from '@/context/app';
import { useWording } from '@/context/wording';
import { checkDraft, draftFrom, type KeyDraft } from '@/lib/keypad/key-draft';
import { emptyKey, KEY_TYPES, type ProgKey } from '@/lib/keypad/prog-keys';
import { NumberFields } from './NumberFields';
import { OperationPicker } from './OperationPicker';

export function KeyEditor({ original }: { original: ProgKey }): ReactNode {
  const { actions } = useApp();
  const { t, language } = useWording();
  const [draft, setDraft] = useState(() => draftFrom(original, language));
  const [refusedSaves, setRefusedSaves] = useState(0);
  const { key, problems } = checkDraft(draft, original, language);
  const title = t('key.numbered', { number: original.slot + 1 });
  const change = (part: Partial<KeyDraft>): void =>
    setDraft((current) => ({ ...current, ...part }));

  function keep(saved: ProgKey): void {
    actions.saveProgKey(saved);
    actions.closeOverlay();
  }

  return (
    <BottomSheet title={title} onDismiss={actions.closeOverlay}>
      <FormScroller>
        <SheetHeading title={title} hint={t('editor.hint')}>
          <View aria-hidden style={PREVIEW_SIZE}>
            <ProgKeyCap testID="editor-preview" progKey={key} size={PREVIEW_SIZE} />
          </View>
        </SheetHeading>
        <Segments
          name={t('editor.type')}
          choices={KEY_TYPES}
          chosen={draft.type}
          labelOf={(type) => t(`keyType.${type}`)}
          onChoose={(type) => change({ type })}
          testIDPrefix="type"
        />
        {draft.type === 'number' && (
          <NumberFields
            draft={draft}
            problems={problems}
            refusedSaves={refusedSaves}
            onChange={change}
          />
        )}
        {draft.type === 'function' && (
          <OperationPicker chosen={draft.op} onChoose={(op) => change({ op })} />
        )}
        {(draft.type === 'mem' || draft.type === 'empty') && (
          <Words kind="small" tone="quietInk">
            {t(draft.type === 'mem' ? 'editor.aboutMemory' : 'editor.aboutEmpty')}
          </Words>
        )}
        <ColourSwatches
          chosen={draft.colorIndex}
          onChoose={(colorIndex) => change({ colorIndex })}
        />
      </FormScroller>
      <View style={styles.actions}>
        <TextButton
          look="danger"
          label={t('editor.clear')}
          testID="editor-clear"
          style={styles.action}
          onPress={() => keep(emptyKey(original.slot))}
        />
        <TextButton
          look="outlined"
          label={t('common.cancel')}
          testID="editor-cancel"
          style={styles.action}
          onPress={actions.closeOverlay}
        />
        <TextButton
          look="filled"
          label={t('editor.save')}
          testID="editor-save"
          style={styles.action}
          onPress={() => (problems ? setRefusedSaves(refusedSaves + 1) : keep(key))}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    gap: GAP.small,
    paddingHorizontal: GAP.large,
    paddingTop: GAP.small,
  },
  action: { flex: 1, paddingHorizontal: 0 },
});
