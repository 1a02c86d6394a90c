import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { PressableOpacity } from '@/components/ui/PressableOpacity';
import { useApp, useAppState } from '@/context/app';
import { useThemeColors } from '@/context/theme';
import { useTranslation } from '@/context/translation';

type Props = { setting: 'leftHanded' | 'sound' | 'haptics'; icon: IconName; testID: string };

/** The whole row takes a tap. A screen reader meets only the switch. */
export function SwitchRow({ setting, icon, testID }: Props): ReactNode {
  const { actions } = useApp();
  const { t } = useTranslation();
  const { primary, switchTrack, switchThumb } = useThemeColors();
  const isOn = useAppState((state) => state.settings[setting]);
  const title = t(`settings.${setting}`);
  const flip = (): void => actions.changeSettings({ [setting]: !isOn });
  return (
    <PressableOpacity role="none" accessible={false} tabIndex={-1} onPress={flip}>
      <ListRow icon={icon} title={title}>
        <Switch
          testID={testID}
          aria-label={title}
          value={isOn}
          onValueChange={flip}
          trackColor={{ true: primary, false: switchTrack }}
          thumbColor={switchThumb}
          {...(Platform.OS === 'web' && {
            activeThumbColor: switchThumb,
            style: styles.browserSwitch,
          })}
        />
      </ListRow>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({ browserSwitch: { height: 26 } });
