import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';
import { Words } from '@/components/ui/Words';
import { CORNER, GAP } from '@/constants/tokens';
import { colouredStyles } from '@/context/appearance';
import { useWording } from '@/context/wording';
import { type Operation, OPERATION_SIGNS, OPERATIONS } from '@/lib/keypad/prog-keys';
import { localise } from '@/lib/numbers/localise';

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

type Props = { chosen: Operation; onChoose: (operation: Operation) => void };

export function OperationPicker({ chosen, onChoose }: Props): ReactNode {
  const styles = useStyles();
  const { t, language } = useWording();
  return (
    <>
      <View role="radiogroup" aria-label={t('editor.operation')} style={styles.options}>
        {OPERATIONS.map((operation) => (
          <Tappable
            key={operation}
            testID={`op-${operation}`}
            onPress={() => onChoose(operation)}
            style={[styles.option, operation === chosen && styles.chosen]}
            role="radio"
            aria-label={t(`operation.${operation}`)}
            aria-checked={operation === chosen}
          >
            <Words kind="title" tone={operation === chosen ? 'accent' : 'ink'} style={styles.sign}>
              {OPERATION_SIGNS[operation]}
            </Words>
          </Tappable>
        ))}
      </View>
      <Words kind="small" tone="quietInk">
        {`${t(`operation.${chosen}`)}: ${localise(OPERATION_EXAMPLES[chosen], language)}`}
      </Words>
    </>
  );
}

const useStyles = colouredStyles((colours) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.small },
  option: {
    flexBasis: '21%',
    flexGrow: 1,
    minHeight: 48,
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colours.hairline,
    borderRadius: CORNER.control,
    backgroundColor: colours.card,
  },
  chosen: { borderWidth: 2, borderColor: colours.accent, backgroundColor: colours.accentTint },
  sign: { fontSize: 20, textAlign: 'center' },
}));
