import {useEffect, useState} from 'react';
import {useStore} from 'zustand';

import {useServiceContext} from '../../../context/ServiceProvider';
import {applyRecognizedLabel, listPendingRects} from '../../../domain/answerDraft';
import {recognizeOptionLabel} from '../../../services/capture/recognizeOptionLabel';
import type {AnswerStore} from '../../../stores/answerStore';
import type {NormalizedRect} from '../../../types/geometry';
import type {AnswerImage} from './ImageCard';

/** Recognizes the label of each new or moved box, once the image holds no handwriting. */
export function useLabelRecognition(store: AnswerStore, {base64, isFinal}: AnswerImage): void {
  const context = useServiceContext();
  const draft = useStore(store);
  const [runningRects] = useState(() => new Set<NormalizedRect>());

  useEffect(() => {
    async function fillLabel(rect: NormalizedRect) {
      runningRects.add(rect);
      const label = await recognizeOptionLabel(context, base64, rect);
      runningRects.delete(rect);
      store.setState(current => applyRecognizedLabel(current, rect, label));
    }
    if (isFinal) {
      listPendingRects(draft)
        .filter(rect => !runningRects.has(rect))
        .forEach(fillLabel);
    }
  }, [context, store, draft, base64, isFinal, runningRects]);
}
