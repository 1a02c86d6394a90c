import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { AppText } from './AppText';
import { useAnnouncement } from './use-announcement';
import { useMessageText } from './use-message-text';

/** A sheet's line of help. A message takes its place, because the sheet covers the display. */
export function SheetHint({
  text,
  style,
}: {
  text: string;
  style?: TextProps['style'];
}): ReactNode {
  const message = useMessageText();
  useAnnouncement(message);
  return (
    <AppText
      role="status"
      testID={message ? 'message' : undefined}
      variant="small"
      color={message ? 'primary' : 'textSecondary'}
      style={style}
    >
      {message ?? text}
    </AppText>
  );
}
