import { Fragment, memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Path, Svg, Text } from 'react-native-svg';
import { RuledCard } from '@/components/ui/RuledCard';
import {
  type Drawing,
  DRAWING_VIEW_BOX,
  SHAPE_DRAWINGS,
  type ShapeId,
} from '@/constants/shape-drawings';
import { GAP, TYPEFACE } from '@/constants/tokens';
import { useColours } from '@/context/appearance';
import { useWording } from '@/context/wording';
import type { Letter } from '@/lib/geometry/dimensions';

type Props = { shapeId: ShapeId; lit: Letter | null; height: number };

const LETTER_SIZE = 18;
const DASHES = '4 5';

/** The shape with its letters. The dimension being typed is lit. */
export const ShapeDiagram = memo(function ShapeDiagram({ shapeId, lit, height }: Props): ReactNode {
  const { t } = useWording();
  const { accent, accentTint, quietInk } = useColours();
  const { outline, detail, hidden, marks }: Drawing = SHAPE_DRAWINGS[shapeId];
  return (
    <RuledCard>
      <View
        accessible
        role="img"
        aria-label={t('form.diagram', { shape: t(`shape.${shapeId}`) })}
        style={styles.frame}
      >
        <Svg width="100%" height={height} viewBox={DRAWING_VIEW_BOX}>
          <G fill="none" strokeLinecap="round" strokeLinejoin="round" strokeWidth={1.5}>
            <Path d={outline} fill={accentTint} stroke={accent} strokeWidth={2} />
            {detail !== undefined && <Path d={detail} stroke={quietInk} />}
            {hidden !== undefined && (
              <Path d={hidden} stroke={accent} strokeOpacity={0.5} strokeDasharray={DASHES} />
            )}
            {marks.map(({ letter, path, at: [x, y], guide }) => (
              <Fragment key={letter}>
                {guide && <Path d={path} stroke={quietInk} strokeDasharray={DASHES} />}
                {letter === lit && (
                  <Path testID={`lit-${letter}`} d={path} stroke={accent} strokeWidth={4.5} />
                )}
                <Text
                  x={x}
                  y={y + LETTER_SIZE * 0.3}
                  textAnchor="middle"
                  fontFamily={TYPEFACE.bold}
                  fontSize={LETTER_SIZE}
                  fill={letter === lit ? accent : quietInk}
                >
                  {letter}
                </Text>
              </Fragment>
            ))}
          </G>
        </Svg>
      </View>
    </RuledCard>
  );
});

const styles = StyleSheet.create({ frame: { padding: GAP.small } });
