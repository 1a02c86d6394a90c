import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACE } from '@/constants/tokens';
import { useApp, useAppState } from '@/context/app';
import { useTranslation } from '@/context/translation';
import type { Settings } from '@/lib/settings';

type SegmentedSetting = 'theme' | 'displaySize' | 'language';

type Props<Setting extends SegmentedSetting> = {
  setting: Setting;
  icon: IconName;
  options: readonly Settings[Setting][];
  testIDPrefix: string;
};

export function SegmentedRow<Setting extends SegmentedSetting>({
  setting,
  icon,
  ...segments
}: Props<Setting>): ReactNode {
  const { actions } = useApp();
  const { t } = useTranslation();
  const value = useAppState((state) => state.settings[setting]);
  const title = t(`settings.${setting}`);
  return (
    <>
      <ListRow icon={icon} title={title} />
      <View style={styles.control}>
        <SegmentedControl<Settings[SegmentedSetting]>
          {...segments}
          accessibilityLabel={title}
          value={value}
          getLabel={(choice) => t(`option.${choice}`)}
          onChange={(choice) => actions.changeSettings({ [setting]: choice })}
          indent={SPACE.md}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ control: { padding: SPACE.md, paddingTop: 0 } });
