import {act, fireEvent, screen} from '@testing-library/react-native';

import type {TestContext} from './createTestContext';
import {renderApp} from './renderApp';

/** Flushes the work that the presses start, but not a handler's promise, which may await a dialog. */
async function pressElements(elements: ReturnType<typeof screen.getByRole>[]): Promise<void> {
  await act(async () => elements.forEach(element => fireEvent.press(element)));
}

/** Waits for the control to be enabled, then presses it. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, {name, disabled: false});
  await pressElements([control]);
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** Presses the buttons of `names` in order, with no render between the presses. */
export async function pressButtonsAtOnce(...names: string[]): Promise<void> {
  await screen.findByRole('button', {name: names[0]});
  await pressElements(names.map(name => screen.getByRole('button', {name})));
}

export async function typeText(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Renders the app on `context`, and opens the note "Midterm" of the subject "Biology". */
export async function openMidterm(context: TestContext): Promise<void> {
  await renderApp(context);
  await pressButton(/^Biology/);
  await pressButton(/^Midterm/);
}

/** Renders the app on `context`, and opens Settings. */
export async function openSettings(context: TestContext): Promise<TestContext> {
  await renderApp(context);
  await pressButton('Settings');
  return context;
}
