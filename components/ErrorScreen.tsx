import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { AppShell } from '@/components/ui/AppShell';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconBadge } from '@/components/ui/IconBadge';
import { SPACE } from '@/constants/tokens';
import { useApp } from '@/context/app';
import { themedStyles } from '@/context/theme';
import { useTranslation } from '@/context/translation';

/** Shown in place of a screen that threw. The store lives above the router, so nothing in it is lost. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const styles = useStyles();
  const { actions } = useApp();
  const { t } = useTranslation();

  function tryAgain(): void {
    // A sheet that threw would otherwise open and throw again.
    actions.closeOverlay();
    void retry();
  }

  return (
    <AppShell>
      <ScrollView role="main" style={styles.screen} contentContainerStyle={styles.centered}>
        <View style={styles.content}>
          <IconBadge name="construct-outline" />
          <AppText variant="title" role="heading" style={styles.text}>
            {t('errorScreen.title')}
          </AppText>
          <AppText color="textSecondary" style={styles.text}>
            {t('errorScreen.message')}
          </AppText>
          <Button
            variant="filled"
            label={t('errorScreen.retry')}
            testID="try-again"
            onPress={tryAgain}
            style={styles.button}
          />
        </View>
      </ScrollView>
    </AppShell>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { backgroundColor: colors.background },
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.xl },
  content: { width: '100%', maxWidth: 320, gap: SPACE.md },
  text: { textAlign: 'center' },
  button: { minHeight: 54, marginTop: SPACE.md },
}));
