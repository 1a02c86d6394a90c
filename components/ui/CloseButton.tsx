import type { ReactNode } from 'react';
import { useTranslation } from '@/context/translation';
import { IconButton } from './IconButton';

export function CloseButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return <IconButton icon="close" label={t('common.close')} testID="back" onPress={onPress} />;
}
