import { classifyDevices } from './classifyDevices';

function classifyCategories({ inputs = [], outputs = [], currentInputs = [] }) {
  const describePorts = (categories) =>
    categories.map((category) => ({ category }));
  return classifyDevices({
    availableInputs: describePorts(inputs),
    availableOutputs: describePorts(outputs),
    currentInputs: describePorts(currentInputs),
  });
}

test.each([
  ['MicrophoneBuiltIn', false],
  ['MicrophoneWired', true],
  ['USBAudio', true],
  ['Built-in Mic', false],
  ['Bluetooth SCO', false],
  ['Other (16)', false],
  ['Other (18)', false],
  ['Wired Headset', true],
  ['Other (11)', true],
  ['Other (22)', true],
])('input %s: hasAdapterInput is %s', (category, expected) => {
  expect(classifyCategories({ inputs: [category] }).hasAdapterInput).toBe(
    expected,
  );
});

test.each([
  ['Speaker', false],
  ['Receiver', false],
  ['Headphones', true],
  ['BluetoothA2DPOutput', true],
  ['AirPlay', true],
  ['Built-in Speaker', false],
  ['Bluetooth SCO', false],
  ['Other (18)', false],
  ['Other (24)', false],
  ['Wired Headphones', true],
  ['Bluetooth A2DP', true],
  ['Other (99)', true],
])('output %s: hasAdapterOutput is %s', (category, expected) => {
  expect(classifyCategories({ outputs: [category] }).hasAdapterOutput).toBe(
    expected,
  );
});

test('a USB output implies an input while iOS lists none', () => {
  expect(classifyCategories({ outputs: ['USBAudio'] }).hasAdapterInput).toBe(
    true,
  );
});

test('a USB output implies no input once iOS lists them', () => {
  const devices = classifyCategories({
    inputs: ['MicrophoneBuiltIn'],
    currentInputs: ['MicrophoneBuiltIn'],
    outputs: ['USBAudio'],
  });

  expect(devices.hasAdapterInput).toBe(false);
});
