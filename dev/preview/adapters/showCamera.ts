import {drawExamPhoto} from '../../sample-data/drawing/drawExamPhoto';
import {EXAM_PAGES} from '../../sample-data/examPages';

function createElement(tagName: string, ...children: (Node | string)[]): HTMLElement {
  const element = document.createElement(tagName);
  element.append(...children);
  return element;
}

/** Covers the app with a choice of generated exam photos. Resolves to null when cancelled. */
export function showCamera(): Promise<HTMLCanvasElement | null> {
  const dialog = document.createElement('dialog');
  dialog.className = 'camera';

  return new Promise<HTMLCanvasElement | null>(resolve => {
    const photoButtons = EXAM_PAGES.map(page => {
      const photo = drawExamPhoto(page);
      const button = createElement('button', photo, page.title);
      button.onclick = () => resolve(photo);
      return button;
    });
    const cancelButton = createElement('button', 'Cancel');
    cancelButton.onclick = dialog.onclose = () => resolve(null);

    dialog.append(
      'Preview camera: choose a page',
      createElement('div', ...photoButtons),
      cancelButton,
    );
    document.body.append(dialog);
    dialog.showModal();
  }).finally(() => dialog.remove());
}
