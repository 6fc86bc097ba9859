import 'expo';

import {createRoot} from 'react-dom/client';

import {App} from '../../src/App';
import {launchApp} from '../../src/services/launchApp';
import {loadSampleLibrary} from '../sample-data/loadSampleLibrary';
import {eraseBrowserStorage} from './adapters/browserStorage';
import {createBrowserAdapters} from './adapters/createBrowserAdapters';
import {ControlPanel} from './controls/ControlPanel';
import {createFontScaleSetter} from './createFontScaleSetter';
import {preventStrayClick} from './preventStrayClick';
import type {LaunchOptions, PreviewApi} from './PreviewApi';

/** Removes the options from the address, so that a reload does not apply them again. */
function takeLaunchOptions(): LaunchOptions {
  const options = JSON.parse(new URLSearchParams(location.search).get('launch') ?? '{}');
  history.replaceState(null, '', location.pathname);
  return options;
}

/** The panel belongs to the framing page, and is absent when `/app` is opened by itself. */
function renderControls(preview: PreviewApi) {
  const panel = parent.document.getElementById('controls');
  if (panel) {
    const container = parent.document.createElement('div');
    panel.replaceChildren(container);
    createRoot(container).render(<ControlPanel preview={preview} />);
  }
}

async function startPreview() {
  const {library, device} = takeLaunchOptions();
  if (library) {
    await eraseBrowserStorage();
  }
  const adapters = await createBrowserAdapters();
  if (library === 'sample') {
    // The sample's dates count back from the clock; simulated failures apply only after it loads.
    adapters.device.clockOffsetMilliseconds = device?.clockOffsetMilliseconds ?? 0;
    await loadSampleLibrary(await launchApp(adapters));
  }
  Object.assign(adapters.device, device);

  window.preview = {
    adapters,
    setFontScale: createFontScaleSetter(),
    updateDevice(changes) {
      Object.assign(adapters.device, changes);
      // react-native-web reports this event as a change of AppState.
      document.dispatchEvent(new Event('visibilitychange'));
    },
  };
  document.addEventListener('touchend', preventStrayClick, {capture: true});
  renderControls(window.preview);
  createRoot(document.getElementById('root')!).render(<App adapters={adapters} />);
}

void startPreview();
