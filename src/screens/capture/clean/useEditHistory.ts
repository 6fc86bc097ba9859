import {useCallback, useLayoutEffect, useRef, useState} from 'react';

import type {CleanUpSettings, ImageEdits, Stroke} from '../../../types/imageEdits';

export interface EditHistory {
  canUndo: boolean;
  canRedo: boolean;
  addStroke(stroke: Stroke): void;
  undoStroke(): void;
  redoStroke(): void;
  changeSettings(changes: Partial<CleanUpSettings>): void;
}

/** Changes the controlled `edits`. Undo and redo cover strokes; a setting is its own undo. */
export function useEditHistory(
  edits: ImageEdits,
  onEditsChange: (edits: ImageEdits) => void,
): EditHistory {
  const [undoneStrokes, setUndoneStrokes] = useState<Stroke[]>([]);

  // The UI thread can finish two strokes between renders, and the second must not drop the first.
  const latestEdits = useRef(edits);
  useLayoutEffect(() => {
    latestEdits.current = edits;
  }, [edits]);

  const updateEdits = useCallback(
    (changes: Partial<ImageEdits>) => {
      latestEdits.current = {...latestEdits.current, ...changes};
      onEditsChange(latestEdits.current);
    },
    [onEditsChange],
  );

  return {
    canUndo: edits.strokes.length > 0,
    canRedo: undoneStrokes.length > 0,
    addStroke(stroke) {
      setUndoneStrokes([]);
      updateEdits({strokes: [...latestEdits.current.strokes, stroke]});
    },
    undoStroke() {
      const {strokes} = latestEdits.current;
      setUndoneStrokes([...undoneStrokes, ...strokes.slice(-1)]);
      updateEdits({strokes: strokes.slice(0, -1)});
    },
    redoStroke() {
      setUndoneStrokes(undoneStrokes.slice(0, -1));
      updateEdits({strokes: [...latestEdits.current.strokes, ...undoneStrokes.slice(-1)]});
    },
    changeSettings(changes) {
      updateEdits({settings: {...latestEdits.current.settings, ...changes}});
    },
  };
}
