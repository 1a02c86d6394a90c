import { type ReactNode, useCallback, useMemo, useRef } from 'react';
import { FlatList } from 'react-native';
import { useTextLayout } from '@/components/ui/use-text-layout';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useApp } from '@/context/app';
import { themedStyles } from '@/context/theme';
import { useTranslation } from '@/context/translation';
import type { Step } from '@/lib/engine/calculation';
import { getTapeRows, rowIndexAt, TAPE_ROW_HEIGHT } from '@/lib/layout/tape-rows';
import { TAPE_ROW_INSETS, TapeListRow } from './TapeListRow';

type Props = {
  steps: Step[];
  maxHeight: number;
  /** Where the list opens. Without it, that is at its end. */
  scrollOffset?: number;
};

/** Half of a row shows, to say that there are more. */
const ROWS_IN_VIEW = 8.5;
const BORDERS = 2;

export function TapeList({ steps, maxHeight, scrollOffset = Infinity }: Props): ReactNode {
  const styles = useStyles();
  const { actions } = useApp();
  const translation = useTranslation();
  const { contentWidth, fontScale } = useTextLayout();
  const space = useMemo(
    () => ({ width: contentWidth - BORDERS - TAPE_ROW_INSETS, fontScale }),
    [contentWidth, fontScale],
  );
  const rows = useMemo(() => getTapeRows(steps, translation, space), [steps, translation, space]);

  const contentHeight = rows.reduce((sum, { length }) => sum + length, 0);
  const height = Math.min(maxHeight - BORDERS, ROWS_IN_VIEW * TAPE_ROW_HEIGHT, contentHeight);
  const initialOffset = Math.max(0, Math.min(scrollOffset, contentHeight - height));
  const firstInView = rowIndexAt(rows, initialOffset);
  const offset = useRef(initialOffset);
  const onEdit = useCallback(
    (editedStep: number) =>
      actions.openOverlay({ kind: 'tape', editedStep, scrollOffset: offset.current }),
    [actions],
  );

  return (
    <FlatList
      testID="tape-list"
      data={rows}
      renderItem={({ item }) => (
        <TapeListRow
          row={item.content}
          height={item.length}
          steps={steps}
          space={space}
          onEdit={onEdit}
        />
      )}
      getItemLayout={(_rows, index) => ({
        index,
        offset: contentHeight,
        length: 0,
        ...rows[index],
      })}
      initialScrollIndex={firstInView}
      initialNumToRender={
        Math.ceil(rowIndexAt(rows, initialOffset + height - 1)) - Math.floor(firstInView)
      }
      windowSize={7}
      onScroll={({ nativeEvent }) => {
        offset.current = nativeEvent.contentOffset.y;
      }}
      style={[styles.list, { height: height + BORDERS }]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  list: {
    flexGrow: 0,
    marginTop: SPACE.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.card,
  },
}));
