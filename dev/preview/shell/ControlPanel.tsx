import { type ReactElement, useSyncExternalStore } from 'react';

import type { FakeControls } from '../../fakes/fake-controls';
import type { FakeDeviceState } from '../../fakes/fake-device-state';
import { buildPhonePath, getPhoneNumber } from '../preview-url';
import { isPresetSelected, POSITION_PRESETS } from './position-presets';

interface ControlPanelProps {
  controls: FakeControls;
  onOpenLink(url: string): void;
  onRestart(): void;
}

export function ControlPanel({ controls, onOpenLink, onRestart }: ControlPanelProps): ReactElement {
  const state = useSyncExternalStore(controls.addStateListener, controls.getState);

  function renderCheckbox<Key extends keyof FakeDeviceState>(
    label: string,
    key: Key,
    checkedValue: FakeDeviceState[Key],
    uncheckedValue: FakeDeviceState[Key],
  ): ReactElement {
    return (
      <label>
        <input
          type="checkbox"
          checked={state[key] === checkedValue}
          onChange={({ target }) =>
            controls.setState({ [key]: target.checked ? checkedValue : uncheckedValue })
          }
        />
        {label}
      </label>
    );
  }

  return (
    <section className="control-panel" aria-label="Fake device controls">
      <fieldset>
        <legend>Position</legend>
        {Object.entries(POSITION_PRESETS).map(([label, preset]) => (
          <label key={label}>
            <input
              type="radio"
              name="position"
              checked={isPresetSelected(preset, state)}
              onChange={() => controls.setState(preset)}
            />
            {label}
          </label>
        ))}
      </fieldset>
      <fieldset>
        <legend>Phone {getPhoneNumber()}</legend>
        {renderCheckbox('Airplane mode', 'isAirplaneMode', true, false)}
        {renderCheckbox('Screen locked', 'lifecycleState', 'background', 'active')}
        {renderCheckbox('Double font size', 'fontScale', 2, 1)}
        {renderCheckbox('Camera denied', 'photoStatus', 'permission_denied', 'selected')}
      </fieldset>
      <form action={formData => onOpenLink(String(formData.get('url')))}>
        <input name="url" type="url" required aria-label="Link" placeholder="Paste a link" />
        <button>Open</button>
      </form>
      <button onClick={onRestart}>Restart the app</button>
      <a href={buildPhonePath(getPhoneNumber() + 1)} target="_blank">
        Open another phone
      </a>
    </section>
  );
}
