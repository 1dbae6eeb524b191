import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import { DOUBLE_TAP_INTERVAL_MS } from '@/core/input/DoubleTapGuard';
import { DEFAULT_SETTINGS } from '@/core/settings/settings';
import { saveSettings } from '@/services/settings/settingsRepository';

import { createFakeServices, killApp } from './fakes/createFakeServices';
import { flushPromises } from './flushPromises';

/** Longer than any transition of a screen, sheet or dialog. */
const TRANSITION_DURATION_MS = 600;

// UI timers are Jest's; the time that the app's logic sees is the FakeClock.
beforeEach(() =>
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }),
);
afterEach(() => jest.clearAllTimers());

/** Runs `action`, then every promise and render that follows from it. */
export async function runAndFlush(action = () => {}) {
  await act(async () => {
    await action();
    await flushPromises();
  });
  // Effects of the renders above start queries, and lists draw a frame later.
  await act(async () => {
    await flushPromises();
    jest.advanceTimersByTime(20);
  });
}

/** Launches the real app on `services` and returns them. */
export async function launchApp(services = createFakeServices()) {
  render(<App services={services} />);
  await runAndFlush();
  return services;
}

/** Launches the real app with `settings` saved, and returns its services. */
export async function launchWithSettings(settings = {}) {
  const services = createFakeServices();
  services.clock.monotonicStepMs = 0;
  await saveSettings(services.settingsStorage, {
    ...DEFAULT_SETTINGS,
    ...settings,
  });
  return launchApp(services);
}

/** Kills the app, launches it again and returns the new services. */
export function restartApp(services) {
  const nextServices = killApp(services);
  screen.unmount();
  return launchApp(nextServices);
}

/**
 * Presses the topmost match, so a sheet or dialog wins over its screen.
 * `delayMs` of UI time pass first; by default the press is no double tap.
 */
export async function pressElement(
  role,
  name,
  delayMs = DOUBLE_TAP_INTERVAL_MS,
) {
  await act(async () => jest.advanceTimersByTime(delayMs));
  const element = screen.getAllByRole(role, { name }).at(-1);
  return runAndFlush(() => {
    fireEvent.press(element);
  });
}

export function pressButton(name, delayMs) {
  return pressElement('button', name, delayMs);
}

export function openTab(name) {
  return runAndFlush(() => {
    fireEvent.press(screen.getByLabelText(`${name} tab`));
  });
}

export function typeText(label, text) {
  return runAndFlush(() => {
    fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
  });
}

export function moveSlider(label, value) {
  return runAndFlush(() => {
    fireEvent(screen.getByLabelText(label), 'valueChange', value);
  });
}

/** Plays `{ samples, sampleRateHz }` into the input. */
export function playAudio(services, audio) {
  return runAndFlush(() => services.audioInput.playAudio(audio));
}

export function advanceTime(services, durationMs) {
  return runAndFlush(() => services.clock.advance(durationMs));
}

/** Import and Autocorrect keep the phone awake for as long as they run. */
export function finishBackgroundTask(services) {
  return runAndFlush(async () => {
    while (services.keepAwake.activeTags.size > 0) {
      await flushPromises();
    }
  });
}

/** Lays every view out and completes transitions, so that closed sheets unmount. */
export async function finishTransitions() {
  const event = {
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } },
    persist() {},
  };
  // The first pass mounts the content that the second one measures.
  for (let pass = 0; pass < 2; pass++) {
    await runAndFlush(() => {
      screen.UNSAFE_root.findAll(
        (node) => typeof node.type === 'string' && node.props.onLayout,
      ).forEach((node) => node.props.onLayout(event));
    });
    await runAndFlush(() =>
      jest.advanceTimersByTimeAsync(TRANSITION_DURATION_MS),
    );
  }
}
