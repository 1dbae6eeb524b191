import { simulateContact } from './simulateContact';
import type { Channel, Padding, SimulatedSignal, Transmission } from './types';

/** Simulates one station's over, heard through a channel. */
export function simulateSignal(
  options: Transmission & Channel & Padding,
): SimulatedSignal {
  return simulateContact({ ...options, overs: [options] });
}
