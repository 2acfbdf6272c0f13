import { act, fireEvent, screen } from 'expo-router/testing-library';

/** Runs the timers and promises of the next `durationMs`. The default covers one sync run. */
export async function advanceTime(durationMs = 400) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}
