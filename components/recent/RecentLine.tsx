import { memo, type ReactNode } from 'react';
import { FittedLine } from '@/components/ui/FittedLine';
import { Tappable } from '@/components/ui/Tappable';
import { Words } from '@/components/ui/Words';
import { GAP } from '@/constants/tokens';
import { useApp } from '@/context/app';
import { colouredStyles, useColours } from '@/context/appearance';
import { useWording } from '@/context/wording';
import { toAmount } from '@/lib/engine/arithmetic';
import { equalitySign } from '@/lib/engine/numerals';
import { recallCommand } from '@/lib/keypad/prog-keys';
import { localisePiece, localNumeral } from '@/lib/numbers/localise';
import { OPERANDS_KEPT, type RecentResult } from '@/lib/recent-results';

type Props = {
  line: RecentResult;
  index: number;
  disabled: boolean;
  contentWidth: number;
  textScale: number;
};

export const RecentLine = memo(function RecentLine({
  line,
  index,
  disabled,
  contentWidth,
  textScale,
}: Props): ReactNode {
  const styles = useStyles();
  const { actions } = useApp();
  const { t, language } = useWording();
  const colours = useColours();
  const { expression, operands, result } = line;
  const amount = toAmount(result);
  const count = operands > OPERANDS_KEPT ? `${t('recent.operands', { operands })}: ` : '';
  const written = expression.map((piece) => localisePiece(piece, language)).join('');

  function recall(): void {
    actions.send(recallCommand(result));
    actions.closeOverlay();
  }

  return (
    <Tappable
      testID={`recent-${index}`}
      disabled={disabled}
      onPress={recall}
      style={[styles.line, index > 0 && styles.ruled]}
    >
      <Words kind="small" tone="quietInk" style={styles.expression}>
        {`${count}${written} ${equalitySign(amount)}`}
      </Words>
      <FittedLine
        text={localNumeral(amount, language)}
        colour={disabled ? colours.quietInk : colours.ink}
        width={contentWidth - 2 * GAP.large}
        size={22 * textScale}
      />
    </Tappable>
  );
});

const useStyles = colouredStyles((colours) => ({
  line: { alignItems: 'flex-end', paddingHorizontal: GAP.medium, paddingVertical: GAP.small },
  ruled: { borderTopWidth: 1, borderColor: colours.hairline },
  expression: { fontSize: 14, textAlign: 'right' },
}));
