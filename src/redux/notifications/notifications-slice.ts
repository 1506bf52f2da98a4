import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PermissionStatus } from '../../device/permission';

interface NotificationsState {
  /** Null until the first check. */
  permissionStatus: PermissionStatus | null;
  hasExactAlarmPermission: boolean;
}

const initialState: NotificationsState = { permissionStatus: null, hasExactAlarmPermission: true };

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    permissionsChecked(state, { payload }: PayloadAction<NotificationsState>) {
      state.hasExactAlarmPermission = payload.hasExactAlarmPermission;
      // On Android, a check reports a blocked permission as requestable.
      if (state.permissionStatus !== 'blocked' || payload.permissionStatus === 'granted') {
        state.permissionStatus = payload.permissionStatus;
      }
    },
    permissionPromptAnswered(state, action: PayloadAction<PermissionStatus>) {
      state.permissionStatus = action.payload;
    },
  },
});

export const { permissionsChecked, permissionPromptAnswered } = notificationsSlice.actions;
