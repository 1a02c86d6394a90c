import { memo, type ReactNode, startTransition, useEffect, useState } from 'react';
import { KeyEditor } from '@/components/key-editor/KeyEditor';
import { RecentSheet } from '@/components/recent/RecentSheet';
import { ShapeForm } from '@/components/shapes/ShapeForm';
import { Tape } from '@/components/tape/Tape';
import { Prerender } from '@/components/ui/Prerender';
import { useApp } from '@/context/app';
import { emptyKey } from '@/lib/keypad/prog-keys';

const EDITORS = [
  () => <KeyEditor original={emptyKey(0)} />,
  () => <ShapeForm shapeId="triangle" replacing={null} />,
  () => <RecentSheet />,
  () => <Tape />,
];

const START_DELAY_MS = 200;
const TYPING_PAUSE_MS = 600;

/** Loads the editors one by one while nobody is typing, in transitions, which give way to a key. */
export const EditorPreloader = memo(function EditorPreloader(): ReactNode {
  const { store } = useApp();
  const [index, setIndex] = useState(-1);
  useEffect(() => {
    if (index === EDITORS.length) return undefined;
    const next = (): void => startTransition(() => setIndex(index + 1));
    let timer = setTimeout(next, index < 0 ? START_DELAY_MS : 0);
    const unsubscribe = store.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(next, TYPING_PAUSE_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [index, store]);

  const Editor = EDITORS[index];
  return (
    Editor && (
      <Prerender key={index}>
        <Editor />
      </Prerender>
    )
  );
});
