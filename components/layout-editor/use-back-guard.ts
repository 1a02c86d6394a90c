import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

/** While `enabled`, the system's Back calls `onBack` instead of leaving the page. */
export function useBackGuard(enabled: boolean, onBack: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(enabled, ({ data: { action } }) => {
    // This is the action of `goBackTo`, which the page's own buttons use.
    if (action.type === 'POP_TO') navigation.dispatch(action);
    else onBack();
  });
}
