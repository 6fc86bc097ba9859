import {useEffect} from 'react';

import {useServiceContext} from '../../../context/ServiceProvider';
import {deletePickedPhotos} from '../../../services/capture/photos';
import {resetCapture, useCaptureStore} from '../../../stores/captureStore';

/** Frees the draft's images and files. Call it from the screen that is open throughout the flow. */
export function useDraftDisposal(): void {
  const context = useServiceContext();
  const job = useCaptureStore(state => state.question?.job);

  // An effect's cleanup runs after the commit in which the editors stop showing `job`.
  useEffect(() => () => job?.dispose(), [job]);

  useEffect(
    () => () => {
      void deletePickedPhotos(context, useCaptureStore.getState().photoPaths);
      resetCapture();
    },
    [context],
  );
}
