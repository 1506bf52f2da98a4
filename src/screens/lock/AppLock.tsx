import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ModalSuspensionContext } from '../../components/sheets/modal-suspension-context';
import { DeviceContext, useDevice } from '../../device/device-context';
import { trackSystemPrompts } from '../../services/app-lock/system-prompts';
import { LockScreen } from './LockScreen';
import { PrivacyCover } from './PrivacyCover';
import { useAppLock } from './useAppLock';

/** Covers `children` while locked. They stay mounted, so input is kept and their tasks run on. */
export function AppLock({ children }: { children: ReactNode }): ReactElement {
  const device = useDevice();
  const promptTracker = useMemo(() => trackSystemPrompts(device), [device]);
  const { isLocked, isOutOfForeground, lastFailure, requestDeviceUnlock, unlockApp } =
    useAppLock(promptTracker);
  const isCovered = isLocked || isOutOfForeground;

  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} style={styles.content}>
        <DeviceContext value={promptTracker.device}>
          <ModalSuspensionContext value={isCovered}>{children}</ModalSuspensionContext>
        </DeviceContext>
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen
            lastFailure={lastFailure}
            onUnlockRequest={requestDeviceUnlock}
            onPasswordAccepted={unlockApp}
          />
        </View>
      )}
      {isOutOfForeground && <PrivacyCover />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
