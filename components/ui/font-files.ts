import Ionicons from '@expo/vector-icons/Ionicons';
import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { FONT_FAMILY } from '@/constants/tokens';
import { ShapeIcon } from './ShapeIcon';

// Imported by weight and by family: the packages' roots would bundle 3 MB more.
export const FONT_FILES = {
  [FONT_FAMILY.medium]: SpaceGrotesk_500Medium,
  [FONT_FAMILY.bold]: SpaceGrotesk_700Bold,
  ...Ionicons.font,
  ...ShapeIcon.font,
};
