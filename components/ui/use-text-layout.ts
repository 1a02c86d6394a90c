import { useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH, MAX_FONT_SCALE, SPACE } from '@/constants/tokens';
import { useSafeAreaSize } from './use-safe-area-size';

type TextLayout = {
  /** The width between the margins of a page or sheet. */
  contentWidth: number;
  /** The system's text size, as far as the app follows it. */
  fontScale: number;
};

/** The width and font scale needed to size text that cannot wrap. */
export function useTextLayout(): TextLayout {
  const { fontScale } = useWindowDimensions();
  return {
    contentWidth: Math.min(useSafeAreaSize().width, MAX_CONTENT_WIDTH) - 2 * SPACE.lg,
    fontScale: Math.min(fontScale, MAX_FONT_SCALE),
  };
}
