import { useState } from 'react';
import { useStore } from 'zustand';

import { decodeAudioBytes } from '@/dev/audio/decodeAudioBytes';
import { SCENARIOS, type Scenario } from '@/dev/audio/scenarios';
import type { HardwareStore } from '@/dev/hardwareStore';

import { CheckboxField, SelectField } from './fields';

const SPEED_OPTIONS = [
  { label: 'Real time', value: 1 },
  { label: '10 times, silent', value: 10 },
];

export function InputFields({ hardware }: { hardware: HardwareStore }) {
  const state = useStore(hardware);
  const [scenarios, setScenarios] = useState(SCENARIOS);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function selectFile(file: File) {
    try {
      const scenario = await readScenario(file);
      setScenarios([...SCENARIOS, scenario]);
      setErrorMessage(null);
      hardware.setState({ scenario });
    } catch {
      setErrorMessage(`This browser cannot read ${file.name} as audio.`);
    }
  }

  return (
    <fieldset>
      <legend>What the phone hears</legend>
      <SelectField
        label="Scenario"
        value={state.scenario}
        options={scenarios.map((value) => ({ label: value.label, value }))}
        onChange={(scenario) => hardware.setState({ scenario })}
      />
      <label>
        WAV file
        <input
          type="file"
          accept="audio/*"
          onChange={({ target: { files } }) =>
            files?.[0] && selectFile(files[0])
          }
        />
      </label>
      {errorMessage && <p role="alert">{errorMessage}</p>}
      <SelectField
        label="Pace"
        value={state.inputSpeed}
        options={SPEED_OPTIONS}
        onChange={(inputSpeed) => hardware.setState({ inputSpeed })}
      />
      <CheckboxField
        label="Play it aloud"
        value={state.isInputAudible}
        onChange={(isInputAudible) => hardware.setState({ isInputAudible })}
      />
    </fieldset>
  );
}

async function readScenario(file: File): Promise<Scenario> {
  const buffer = await decodeAudioBytes(await file.arrayBuffer());
  const monoContext = new OfflineAudioContext(
    1,
    buffer.length,
    buffer.sampleRate,
  );
  const source = new AudioBufferSourceNode(monoContext, { buffer });
  source.connect(monoContext.destination);
  source.start();
  const samples = (await monoContext.startRendering()).getChannelData(0);
  return {
    label: file.name,
    createSignal: () => ({ samples, sampleRateHz: buffer.sampleRate }),
  };
}
