import { type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Glyph } from '@/components/ui/Glyph';
import { IconTile } from '@/components/ui/IconTile';
import { QuestionDialog } from '@/components/ui/QuestionDialog';
import { SheetHeading } from '@/components/ui/SheetHeading';
import { TextButton } from '@/components/ui/TextButton';
import { useTextRoom } from '@/components/ui/use-text-room';
import { Words } from '@/components/ui/Words';
import { CORNER, GAP } from '@/constants/tokens';
import { useApp, useAppState } from '@/context/app';
import { colouredStyles, useColours } from '@/context/appearance';
import { useWording } from '@/context/wording';
import { isInputBlocked } from '@/lib/store/state';
import { RecentLine } from './RecentLine';

const LINES_IN_VIEW = 6;

export function RecentSheet(): ReactNode {
  const styles = useStyles();
  const { actions } = useApp();
  const { t } = useWording();
  const { accent } = useColours();
  const room = useTextRoom();
  const lines = useAppState((state) => state.recentResults);
  const isBlocked = useAppState(isInputBlocked);
  const [asksToClear, setAsksToClear] = useState(false);
  const hasLines = lines.length > 0;
  const hint = isBlocked ? 'recent.blocked' : 'recent.hint';

  if (asksToClear) {
    return (
      <QuestionDialog
        title={t('recent.clearTitle')}
        body={t('recent.clearBody')}
        answers={[
          { label: t('recent.clear'), testID: 'confirm', onChoose: actions.clearRecentResults },
        ]}
        onClose={() => setAsksToClear(false)}
      />
    );
  }

  return (
    <BottomSheet title={t('recent.title')} onDismiss={actions.closeOverlay}>
      <View style={styles.content}>
        <SheetHeading title={t('recent.title')}>
          {hasLines && (
            <TextButton
              look="danger"
              label={t('recent.clear')}
              testID="recent-clear"
              onPress={() => setAsksToClear(true)}
            />
          )}
          <IconTile
            icon="close"
            label={t('common.close')}
            testID="back"
            onPress={actions.closeOverlay}
          />
        </SheetHeading>
        {hasLines ? (
          <FlatList
            data={lines}
            initialNumToRender={LINES_IN_VIEW}
            tabIndex={0}
            renderItem={({ item, index }) => (
              <RecentLine line={item} index={index} disabled={isBlocked} {...room} />
            )}
            style={styles.list}
          />
        ) : (
          <View style={styles.emblem}>
            <Glyph name="time-outline" colour={accent} size={32} />
          </View>
        )}
        <Words kind={hasLines ? 'small' : 'body'} tone="quietInk" style={styles.hint}>
          {t(hasLines ? hint : 'recent.empty')}
        </Words>
      </View>
    </BottomSheet>
  );
}

const useStyles = colouredStyles((colours) => ({
  content: { flexShrink: 1, gap: GAP.medium, padding: GAP.large, paddingBottom: GAP.small },
  // Half of the last line shows, to say that there are more.
  list: {
    maxHeight: (LINES_IN_VIEW - 0.5) * 63,
    borderWidth: 1,
    borderColor: colours.hairline,
    borderRadius: CORNER.card,
  },
  emblem: {
    alignSelf: 'center',
    padding: GAP.large,
    borderRadius: CORNER.panel,
    backgroundColor: colours.accentTint,
  },
  hint: { textAlign: 'center' },
}));
