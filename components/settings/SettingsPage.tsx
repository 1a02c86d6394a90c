import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import appConfig from '@/app.json';
import { AppText } from '@/components/ui/AppText';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { GroupedList } from '@/components/ui/GroupedList';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { goBackTo } from '@/components/ui/navigation';
import { PressableOpacity } from '@/components/ui/PressableOpacity';
import { Screen } from '@/components/ui/Screen';
import { SPACE } from '@/constants/tokens';
import { useApp } from '@/context/app';
import { useThemeColors } from '@/context/theme';
import { useTranslation } from '@/context/translation';
import { DISPLAY_SIZES, LANGUAGE_OPTIONS, THEME_OPTIONS } from '@/lib/settings';
import { SegmentedRow } from './SegmentedRow';
import { SwitchRow } from './SwitchRow';

export function SettingsPage(): ReactNode {
  const { actions } = useApp();
  const { t } = useTranslation();
  const { text } = useThemeColors();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  const resetDialog = isConfirmingReset && (
    <ConfirmDialog
      title={t('settings.resetTitle')}
      message={t('settings.resetBody')}
      buttons={[
        { label: t('settings.resetConfirm'), testID: 'confirm', onPress: actions.resetKeypad },
      ]}
      onDismiss={() => setIsConfirmingReset(false)}
    />
  );

  return (
    <Screen
      title={t('settings.title')}
      headerLeft={
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          testID="back"
          onPress={() => goBackTo()}
        />
      }
      overlay={resetDialog}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <AppText variant="caption" color="textSecondary">
          {t('settings.appearance')}
        </AppText>
        <GroupedList>
          <SegmentedRow
            setting="theme"
            icon="moon-outline"
            options={THEME_OPTIONS}
            testIDPrefix="theme"
          />
          <SegmentedRow
            setting="displaySize"
            icon="text-outline"
            options={DISPLAY_SIZES}
            testIDPrefix="size"
          />
          <SegmentedRow
            setting="language"
            icon="language-outline"
            options={LANGUAGE_OPTIONS}
            testIDPrefix="language"
          />
        </GroupedList>
        <AppText variant="caption" color="textSecondary" style={styles.laterCaption}>
          {t('settings.keypad')}
        </AppText>
        <GroupedList>
          <SwitchRow setting="leftHanded" icon="hand-left-outline" testID="left-handed" />
          <SwitchRow setting="sound" icon="volume-medium-outline" testID="sound" />
          <SwitchRow setting="haptics" icon="pulse-outline" testID="haptics" />
          <PressableOpacity testID="rearrange" onPress={() => router.navigate('/rearrange')}>
            <ListRow icon="grid-outline" title={t('settings.rearrange')}>
              <Icon name="chevron-forward" color={text} size={18} />
            </ListRow>
          </PressableOpacity>
          <PressableOpacity testID="reset-keypad" onPress={() => setIsConfirmingReset(true)}>
            <ListRow icon="refresh-outline" title={t('settings.reset')} />
          </PressableOpacity>
        </GroupedList>
        <GroupedList>
          <ListRow
            icon="shield-checkmark-outline"
            title={t('settings.about')}
            details={[
              t('settings.privacy'),
              t('settings.version', { version: appConfig.expo.version }),
            ]}
          />
        </GroupedList>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.lg, gap: SPACE.sm },
  laterCaption: { marginTop: SPACE.sm },
});
