import { memo, type ReactNode, startTransition, Suspense, use, useEffect, useState } from 'react';
import { KeyEditor } from '@/components/key-editor/KeyEditor';
import { RecentSheet } from '@/components/recent/RecentSheet';
import { ShapeForm } from '@/components/shapes/ShapeForm';
import { Tape } from '@/components/tape/Tape';
import { emptyKey } from '@/lib/keypad/prog-keys';

const EDITORS = [
  () => <KeyEditor original={emptyKey(0)} />,
  () => <ShapeForm shapeId="triangle" replacing={null} />,
  () => <RecentSheet />,
  () => <Tape />,
];

const START_DELAY_MS = 200;
const NEVER = new Promise<null>(() => {});

function NeverReady(): ReactNode {
  return use(NEVER);
}

/**
 * Renders each editor once after the start, so that its code is loaded by the time it is opened. A
 * transition gives way to keys. Its result is dropped, because it stays suspended: a hidden editor
 * would be mounted, and on Android its focused field could raise the keyboard.
 */
export const EditorPreloader = memo(function EditorPreloader(): ReactNode {
  const [index, setIndex] = useState(-1);
  useEffect(() => {
    if (index === EDITORS.length) return undefined;
    const next = (): void => startTransition(() => setIndex(index + 1));
    const timer = setTimeout(next, index < 0 ? START_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [index]);

  const Editor = EDITORS[index];
  return (
    Editor && (
      <Suspense key={index}>
        <Editor />
        <NeverReady />
      </Suspense>
    )
  );
});
