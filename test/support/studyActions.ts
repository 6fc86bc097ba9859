import {fireEvent, screen} from '@testing-library/react-native';

import type {TestContext} from './createTestContext';
import {renderApp} from './renderApp';

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', {name}));
}

/** Renders the app and opens Study from the note "Midterm" of "Biology". */
export async function openStudy(context: TestContext): Promise<void> {
  await renderApp(context);
  await pressButton(/^Biology/);
  await pressButton(/^Midterm/);
  await screen.findByRole('button', {name: /^Question 1,/});
  await pressButton('Study');
  await screen.findByRole('progressbar', {name: 'Study progress'});
}

export async function submitAnswer(answer: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Your answer'), answer);
  await pressButton('Check');
}

export async function chooseStudyAction(name: string | RegExp): Promise<void> {
  await pressButton('More options');
  await pressButton(name);
}
