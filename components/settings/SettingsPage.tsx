import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import appConfig from '@/app.json';
import { RuledCard } from '@/components/ui/RuledCard';
import { CardRow } from '@/components/ui/CardRow';
import { Glyph } from '@/components/ui/Glyph';
import { IconTile } from '@/components/ui/IconTile';
import { leavePage } from '@/components/ui/leave-page';
import { PageFrame } from '@/components/ui/PageFrame';
import { QuestionDialog } from '@/components/ui/QuestionDialog';
import { Tappable } from '@/components/ui/Tappable';
import { Words } from '@/components/ui/Words';
import { GAP } from '@/constants/tokens';
import { useApp } from '@/context/app';
import { useColours } from '@/context/appearance';
import { useWording } from '@/context/wording';
import { DISPLAY_SIZES, LANGUAGE_CHOICES, THEME_CHOICES } from '@/lib/settings';
import { ChoiceRow } from './ChoiceRow';
import { SwitchRow } from './SwitchRow';

export function SettingsPage(): ReactNode {
  const { actions } = useApp();
  const { t } = useWording();
  const { ink } = useColours();
  const [asksToReset, setAsksToReset] = useState(false);

  const resetQuestion = asksToReset && (
    <QuestionDialog
      title={t('settings.resetTitle')}
      body={t('settings.resetBody')}
      answers={[
        { label: t('settings.resetConfirm'), testID: 'confirm', onChoose: actions.resetKeypad },
      ]}
      onClose={() => setAsksToReset(false)}
    />
  );

  return (
    <PageFrame
      title={t('settings.title')}
      leading={
        <IconTile
          icon="chevron-back"
          label={t('common.back')}
          testID="back"
          onPress={() => leavePage()}
        />
      }
      overlay={resetQuestion}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Words kind="caption" tone="quietInk">
          {t('settings.appearance')}
        </Words>
        <RuledCard>
          <ChoiceRow
            setting="theme"
            icon="moon-outline"
            choices={THEME_CHOICES}
            testIDPrefix="theme"
          />
          <ChoiceRow
            setting="displaySize"
            icon="text-outline"
            choices={DISPLAY_SIZES}
            testIDPrefix="size"
          />
          <ChoiceRow
            setting="language"
            icon="language-outline"
            choices={LANGUAGE_CHOICES}
            testIDPrefix="language"
          />
        </RuledCard>
        <Words kind="caption" tone="quietInk" style={styles.laterCaption}>
          {t('settings.keypad')}
        </Words>
        <RuledCard>
          <SwitchRow setting="leftHanded" icon="hand-left-outline" testID="left-handed" />
          <SwitchRow setting="sound" icon="volume-medium-outline" testID="sound" />
          <SwitchRow setting="haptics" icon="pulse-outline" testID="haptics" />
          <Tappable testID="rearrange" onPress={() => router.navigate('/rearrange')}>
            <CardRow icon="grid-outline" title={t('settings.rearrange')}>
              <Glyph name="chevron-forward" colour={ink} size={18} />
            </CardRow>
          </Tappable>
          <Tappable testID="reset-keypad" onPress={() => setAsksToReset(true)}>
            <CardRow icon="refresh-outline" title={t('settings.reset')} />
          </Tappable>
        </RuledCard>
        <RuledCard>
          <CardRow
            icon="shield-checkmark-outline"
            title={t('settings.about')}
            details={[
              t('settings.privacy'),
              t('settings.version', { version: appConfig.expo.version }),
            ]}
          />
        </RuledCard>
      </ScrollView>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: { padding: GAP.large, gap: GAP.small },
  laterCaption: { marginTop: GAP.small },
});
