import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';

import { App } from '@/app/App';

import { createPreviewServices } from './createPreviewServices';
import { createHardwareStore } from './hardwareStore';
import { DevPanel } from './panel/DevPanel';
import { polyfillTextInputState } from './polyfillTextInputState';

polyfillTextInputState();

const hardware = createHardwareStore();

createRoot(document.getElementById('panel')!).render(
  createElement(DevPanel, { hardware }),
);

createPreviewServices(hardware).then((services) =>
  registerRootComponent(() => createElement(App, { services })),
);
