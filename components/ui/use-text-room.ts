import { useWindowDimensions } from 'react-native';
import { GAP, LARGEST_TEXT_SCALE, WIDEST_PAGE } from '@/constants/tokens';
import { useSafeSize } from './use-safe-size';

type TextRoom = {
  /** The width between the margins of a page or sheet. */
  contentWidth: number;
  /** The system's text size, as far as the app follows it. */
  textScale: number;
};

/** For text that cannot wrap, and so is sized before it is drawn. */
export function useTextRoom(): TextRoom {
  const { fontScale } = useWindowDimensions();
  return {
    contentWidth: Math.min(useSafeSize().width, WIDEST_PAGE) - 2 * GAP.large,
    textScale: Math.min(fontScale, LARGEST_TEXT_SCALE),
  };
}
