import { Fragment, memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Path, Svg, Text } from 'react-native-svg';
import { Deferred } from '@/components/ui/Deferred';
import { GroupedList } from '@/components/ui/GroupedList';
import {
  type Drawing,
  DRAWING_VIEW_BOX,
  SHAPE_DRAWINGS,
  type ShapeId,
} from '@/constants/shape-drawings';
import { FONT_FAMILY, SPACE } from '@/constants/tokens';
import { useThemeColors } from '@/context/theme';
import { useTranslation } from '@/context/translation';
import type { Letter } from '@/lib/geometry/dimensions';

type Props = { shapeId: ShapeId; highlighted: Letter | null; height: number };

const LETTER_SIZE = 18;
const DASHES = '4 5';

/** The shape with its letters. The dimension being typed is highlighted. */
export const ShapeDiagram = memo(function ShapeDiagram({
  shapeId,
  highlighted,
  height,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { primary, primaryContainer, textSecondary } = useThemeColors();
  const { outline, detail, hidden, marks }: Drawing = SHAPE_DRAWINGS[shapeId];
  return (
    <GroupedList>
      <View
        accessible
        role="img"
        aria-label={t('form.diagram', { shape: t(`shape.${shapeId}`) })}
        style={[styles.frame, { height: height + 2 * SPACE.sm }]}
      >
        <Deferred>
          <Svg width="100%" height={height} viewBox={DRAWING_VIEW_BOX}>
            <G fill="none" strokeLinecap="round" strokeLinejoin="round" strokeWidth={1.5}>
              <Path d={outline} fill={primaryContainer} stroke={primary} strokeWidth={2} />
              {detail !== undefined && <Path d={detail} stroke={textSecondary} />}
              {hidden !== undefined && (
                <Path d={hidden} stroke={primary} strokeOpacity={0.5} strokeDasharray={DASHES} />
              )}
              {marks.map(({ letter, path, at: [x, y], guide }) => (
                <Fragment key={letter}>
                  {guide && <Path d={path} stroke={textSecondary} strokeDasharray={DASHES} />}
                  {letter === highlighted && (
                    <Path testID={`lit-${letter}`} d={path} stroke={primary} strokeWidth={4.5} />
                  )}
                  <Text
                    x={x}
                    y={y + LETTER_SIZE * 0.3}
                    textAnchor="middle"
                    fontFamily={FONT_FAMILY.bold}
                    fontSize={LETTER_SIZE}
                    fill={letter === highlighted ? primary : textSecondary}
                  >
                    {letter}
                  </Text>
                </Fragment>
              ))}
            </G>
          </Svg>
        </Deferred>
      </View>
    </GroupedList>
  );
});

const styles = StyleSheet.create({ frame: { padding: SPACE.sm } });
