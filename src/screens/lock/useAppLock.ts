import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LifecycleState } from '../../device/app-lifecycle';
import type { UnlockResult } from '../../device/device-unlock';
import { MINUTE_MS } from '../../domain/time';
import { useAppSelector } from '../../redux/hooks';
import type { SystemPromptTracker } from '../../services/app-lock/system-prompts';

/** A longer time in the background locks the app even though a system prompt caused it. */
const SYSTEM_PROMPT_TIMEOUT_MS = 2 * MINUTE_MS;

export type UnlockFailure = Exclude<UnlockResult, 'unlocked'>;

interface AppLockState {
  isLocked: boolean;
  /** True while the app switcher can capture the screen. */
  isOutOfForeground: boolean;
  lastFailure: UnlockFailure | null;
  requestDeviceUnlock(): Promise<void>;
  unlockApp(): void;
}

/**
 * Locks at launch and on leaving the foreground, and prompts once on each resume. Signing in and
 * enabling the setting do not lock, because the user has just authenticated.
 */
export function useAppLock({ device, isPromptOpen }: SystemPromptTracker): AppLockState {
  const { appLifecycle, deviceUnlock } = device;
  const { t } = useTranslation(['auth', 'common']);
  const isEnabled = useAppSelector(
    state => state.preferences.app_lock && state.session.profile !== null,
  );
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isOutOfForeground, setIsAway] = useState(false);
  const [lastFailure, setLastFailure] = useState<UnlockFailure | null>(null);
  const unlockRequest = useRef<'idle' | 'due' | 'open'>(isEnabled ? 'due' : 'idle');
  const promptBackgroundTimeMs = useRef<number | null>(null);

  if (isLocked && !isEnabled) {
    setIsLocked(false);
  }

  function lockApp(): void {
    setIsLocked(true);
    setLastFailure(null);
    if (unlockRequest.current === 'idle') {
      unlockRequest.current = 'due';
    }
  }

  function unlockApp(): void {
    promptBackgroundTimeMs.current = null;
    setIsLocked(false);
  }

  async function requestDeviceUnlock(): Promise<void> {
    if (unlockRequest.current === 'open') {
      return;
    }
    unlockRequest.current = 'open';
    const result = await deviceUnlock.requestUnlock({
      message: t('lock.prompt'),
      cancelLabel: t('common:actions.cancel'),
    });
    unlockRequest.current = 'idle';
    if (result === 'unlocked') {
      unlockApp();
    } else {
      setLastFailure(result);
    }
  }

  function handleResume(): void {
    const backgroundDurationMs = Date.now() - (promptBackgroundTimeMs.current ?? Date.now());
    promptBackgroundTimeMs.current = null;
    if (isEnabled && Math.abs(backgroundDurationMs) > SYSTEM_PROMPT_TIMEOUT_MS) {
      lockApp();
    }
    if (unlockRequest.current === 'due') {
      unlockRequest.current = 'idle';
      if (isEnabled) {
        requestDeviceUnlock();
      }
    }
  }

  const handleStateChange = useEffectEvent((state: LifecycleState) => {
    setIsAway(state === 'background' || (state === 'inactive' && !isPromptOpen()));
    if (state === 'active') {
      handleResume();
    } else if (state === 'background' && isPromptOpen()) {
      promptBackgroundTimeMs.current = Date.now();
    } else if (state === 'background' && isEnabled) {
      lockApp();
    }
  });

  useEffect(() => {
    handleStateChange(appLifecycle.getState());
    return appLifecycle.addStateListener(state => handleStateChange(state));
  }, [appLifecycle]);

  return {
    isLocked,
    isOutOfForeground: isEnabled && isOutOfForeground,
    lastFailure,
    requestDeviceUnlock,
    unlockApp,
  };
}
