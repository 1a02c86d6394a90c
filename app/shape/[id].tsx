import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ShapeForm } from '@/components/shapes/ShapeForm';
import { SHAPE_IDS } from '@/constants/shape-drawings';

export default function ShapeRoute(): ReactNode {
  const { id } = useLocalSearchParams();
  const shapeId = SHAPE_IDS.find((known) => known === id);
  return shapeId ? <ShapeForm key={shapeId} shapeId={shapeId} /> : <Redirect href="/" />;
}
