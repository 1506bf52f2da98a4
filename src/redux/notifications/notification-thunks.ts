import type { LocalNotification } from '../../device/notifier';
import type { AppThunk } from '../app-thunk';
import { permissionPromptAnswered, permissionsChecked } from './notifications-slice';

export function checkNotificationPermissions(): AppThunk {
  return (dispatch, _getState, { device: { crashReporter, notifier } }) => {
    Promise.all([notifier.getPermissionStatus(), notifier.hasExactAlarmPermission()])
      .then(([permissionStatus, hasExactAlarmPermission]) =>
        dispatch(permissionsChecked({ permissionStatus, hasExactAlarmPermission })),
      )
      .catch(crashReporter.reportError);
  };
}

export function requestNotificationPermission(): AppThunk {
  return (dispatch, _getState, { device: { crashReporter, notifier } }) => {
    notifier
      .requestPermission()
      .then(status => dispatch(permissionPromptAnswered(status)))
      .catch(crashReporter.reportError);
  };
}

export function showNotification(notification: LocalNotification): AppThunk {
  return (_dispatch, getState, { device: { crashReporter, notifier } }) => {
    if (getState().notifications.permissionStatus === 'granted') {
      notifier.showNotification(notification).catch(crashReporter.reportError);
    }
  };
}
