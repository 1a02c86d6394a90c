import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { PressableOpacity } from '@/components/ui/PressableOpacity';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/context/theme';
import { useTranslation } from '@/context/translation';
import { type Operation, OPERATION_SIGNS, OPERATIONS } from '@/lib/keypad/prog-keys';
import { localize } from '@/lib/numbers/localize';

const OPERATION_EXAMPLES: Record<Operation, string> = {
  add: '8 + 2 = 10',
  sub: '8 − 2 = 6',
  mul: '8 × 2 = 16',
  div: '8 ÷ 2 = 4',
  sqrt: '√9 = 3',
  square: '3² = 9',
  percent: '200 + 10% = 220',
  pi: '3.14159265358979',
};

type Props = { value: Operation; onChange: (operation: Operation) => void };

export function OperationPicker({ value, onChange }: Props): ReactNode {
  const styles = useStyles();
  const { t, language } = useTranslation();
  return (
    <>
      <View role="radiogroup" aria-label={t('editor.operation')} style={styles.options}>
        {OPERATIONS.map((operation) => (
          <PressableOpacity
            key={operation}
            testID={`op-${operation}`}
            onPress={() => onChange(operation)}
            style={[styles.option, operation === value && styles.value]}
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
      <AppText variant="small" color="textSecondary">
        {`${t(`operation.${value}`)}: ${localize(OPERATION_EXAMPLES[value], language)}`}
      </AppText>
    </>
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
  value: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  sign: { fontSize: 20, textAlign: 'center' },
}));
