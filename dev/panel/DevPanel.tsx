import type { HardwareStore } from '@/dev/hardwareStore';

import { InputFields } from './InputFields';
import { PhoneFields } from './PhoneFields';

export function DevPanel({ hardware }: { hardware: HardwareStore }) {
  return (
    <>
      <a href="#root">Back to the app</a>
      <h1>Dev panel</h1>
      <p>
        The screens, decoder, database and model are real. This panel simulates
        the phone around them. Drop a file on the page to pass it as Open with
        does.
      </p>
      <InputFields hardware={hardware} />
      <PhoneFields hardware={hardware} />
    </>
  );
}
