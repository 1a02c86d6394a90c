import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { CardRow } from '@/components/ui/CardRow';
import type { GlyphName } from '@/components/ui/Glyph';
import { Tappable } from '@/components/ui/Tappable';
import { useApp, useAppState } from '@/context/app';
import { useColours } from '@/context/appearance';
import { useWording } from '@/context/wording';

type Props = { setting: 'leftHanded' | 'sound' | 'haptics'; icon: GlyphName; testID: string };

/** The whole row takes a tap. A screen reader meets only the switch. */
export function SwitchRow({ setting, icon, testID }: Props): ReactNode {
  const { actions } = useApp();
  const { t } = useWording();
  const { accent, switchTrack, switchThumb } = useColours();
  const isOn = useAppState((state) => state.settings[setting]);
  const title = t(`settings.${setting}`);
  const flip = (): void => actions.changeSettings({ [setting]: !isOn });
  return (
    <Tappable role="none" accessible={false} tabIndex={-1} onPress={flip}>
      <CardRow icon={icon} title={title}>
        <Switch
          testID={testID}
          aria-label={title}
          value={isOn}
          onValueChange={flip}
          trackColor={{ true: accent, false: switchTrack }}
          thumbColor={switchThumb}
          {...(Platform.OS === 'web' && {
            activeThumbColor: switchThumb,
            style: styles.browserSwitch,
          })}
        />
      </CardRow>
    </Tappable>
  );
}

const styles = StyleSheet.create({ browserSwitch: { height: 26 } });
