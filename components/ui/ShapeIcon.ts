import createIconSet from '@expo/vector-icons/createIconSet';
import shapeFont from '@/assets/fonts/OktavoShapes.ttf';
import { SHAPE_GLYPHS } from '@/constants/shape-drawings';

// No stock icon family has a parallelogram or a trapezoid.
export const ShapeIcon = createIconSet(SHAPE_GLYPHS, 'OktavoShapes', shapeFont);
