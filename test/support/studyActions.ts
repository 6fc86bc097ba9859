import {screen} from '@testing-library/react-native';

import type {TestContext} from './createTestContext';
import {openMidterm, pressButton, typeText} from './userActions';

/** Renders the app and opens Study from the note "Midterm" of "Biology". */
export async function openStudy(context: TestContext): Promise<void> {
  await openMidterm(context);
  await screen.findByRole('button', {name: /^Question 1,/});
  await pressButton('Study');
  await screen.findByRole('progressbar', {name: 'Study progress'});
}

export async function submitAnswer(answer: string): Promise<void> {
  await typeText('Your answer', answer);
  await pressButton('Check');
}

export async function chooseStudyAction(name: string | RegExp): Promise<void> {
  await pressButton('More options');
  await pressButton(name);
}
