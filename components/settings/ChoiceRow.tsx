import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardRow } from '@/components/ui/CardRow';
import type { GlyphName } from '@/components/ui/Glyph';
import { Segments } from '@/components/ui/Segments';
import { GAP } from '@/constants/tokens';
import { useApp, useAppState } from '@/context/app';
import { useWording } from '@/context/wording';
import type { Settings } from '@/lib/settings';

type ChoiceSetting = 'theme' | 'displaySize' | 'language';

type Props<Setting extends ChoiceSetting> = {
  setting: Setting;
  icon: GlyphName;
  choices: readonly Settings[Setting][];
  testIDPrefix: string;
};

export function ChoiceRow<Setting extends ChoiceSetting>({
  setting,
  icon,
  ...segments
}: Props<Setting>): ReactNode {
  const { actions } = useApp();
  const { t } = useWording();
  const chosen = useAppState((state) => state.settings[setting]);
  const title = t(`settings.${setting}`);
  return (
    <>
      <CardRow icon={icon} title={title} />
      <View style={styles.control}>
        <Segments<Settings[ChoiceSetting]>
          {...segments}
          name={title}
          chosen={chosen}
          labelOf={(choice) => t(`choice.${choice}`)}
          onChoose={(choice) => actions.changeSettings({ [setting]: choice })}
          indent={GAP.medium}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ control: { padding: GAP.medium, paddingTop: 0 } });
