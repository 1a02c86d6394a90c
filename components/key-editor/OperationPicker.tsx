import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { PressableOpacity } from '@/components/ui/PressableOpacity';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/context/theme';
import { useTranslation } from '@/context/translation';
import { type Operation, OPERATION_SIGNS, OPERATIONS } from '@/lib/keypad/prog-keys';

type Props = { value: Operation; onChange: (operation: Operation) => void };

export function OperationPicker({ value, onChange }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('editor.operation')} style={styles.options}>
      {OPERATIONS.map((operation) => (
        <PressableOpacity
          key={operation}
          testID={`op-${operation}`}
          onPress={() => onChange(operation)}
          style={[styles.option, operation === value && styles.selected]}
          role="radio"
          aria-label={t(`operation.${operation}`)}
          aria-checked={operation === value}
        >
          <AppText
            variant="title"
            color={operation === value ? 'primary' : 'text'}
            style={styles.sign}
          >
            {OPERATION_SIGNS[operation]}
          </AppText>
        </PressableOpacity>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  option: {
    flexBasis: '21%',
    flexGrow: 1,
    minHeight: 48,
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
  selected: {
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  sign: { fontSize: 20, textAlign: 'center' },
}));
