import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Signal from 'lucide-react-native/icons/signal';
import moment from 'moment';
import { type ReactElement, useSyncExternalStore } from 'react';

import type { FakeDevice } from '../../fakes/fake-device';
import logoUrl from '../logo.svg';
import { SystemBanners } from './SystemBanners';

function subscribeToClock(listener: () => void): () => void {
  const intervalId = window.setInterval(listener, 1000);
  return () => window.clearInterval(intervalId);
}

/** Draws what the operating system puts over the app. */
export function SystemOverlay({ device }: { device: FakeDevice }): ReactElement {
  const { addStateListener, getState, setState } = device.controls;
  const state = useSyncExternalStore(addStateListener, getState);
  const time = useSyncExternalStore(subscribeToClock, () =>
    moment().format(state.uses24HourClock ? 'HH:mm' : 'h:mm'),
  );
  const NetworkIcon = state.isAirplaneMode ? Plane : Signal;

  // CSS draws the time from `data-time`, so that text locators in tests match only the app.
  return (
    <>
      {state.isSplashVisible && (
        <div className="splash-screen">
          <img src={logoUrl} alt="" />
        </div>
      )}
      {state.lifecycleState === 'background' && (
        <button
          className="lock-screen"
          data-time={time}
          onClick={() => setState({ lifecycleState: 'active' })}
        >
          Tap to open the phone
        </button>
      )}
      {state.areBannersEnabled && <SystemBanners notifier={device.notifier} state={state} />}
      <div className="status-bar" data-time={time} aria-hidden>
        <NetworkIcon size={18} color="white" />
        <BatteryFull size={20} color="white" />
      </div>
      <div className="home-bar" />
    </>
  );
}
