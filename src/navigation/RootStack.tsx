import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useAppSelector } from '../redux/hooks';
import { selectRole, selectUserId } from '../redux/session/session-selectors';
import { AttachmentScreen } from '../screens/attachments/AttachmentScreen';
import { PhotoReviewScreen } from '../screens/attachments/PhotoReviewScreen';
import { SignatureScreen } from '../screens/attachments/SignatureScreen';
import { MagicLinkRequestScreen } from '../screens/auth/MagicLinkRequestScreen';
import { MagicLinkVerifyScreen } from '../screens/auth/MagicLinkVerifyScreen';
import { PasswordScreen } from '../screens/auth/PasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { JobEditorScreen } from '../screens/jobs/JobEditorScreen';
import { ConversationScreen } from '../screens/messages/ConversationScreen';
import { ClientEditorScreen } from '../screens/people/ClientEditorScreen';
import { ClientHistoryScreen } from '../screens/people/ClientHistoryScreen';
import { WorkerEditorScreen } from '../screens/people/WorkerEditorScreen';
import { CorrectionScreen } from '../screens/record/CorrectionScreen';
import { ReassignmentScreen } from '../screens/roster/ReassignmentScreen';
import { RosterScreen } from '../screens/roster/RosterScreen';
import { RouteScreen } from '../screens/route/RouteScreen';
import { JobDetailScreen } from '../screens/schedule/JobDetailScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SyncScreen } from '../screens/settings/SyncScreen';
import { TimesheetsScreen } from '../screens/timesheets/TimesheetsScreen';
import { WorkerHoursScreen } from '../screens/timesheets/WorkerHoursScreen';
import { LocationCheckScreen } from '../screens/visit/LocationCheckScreen';
import { NoteEditorScreen } from '../screens/visit/NoteEditorScreen';
import { VisitCompletionScreen } from '../screens/visit/VisitCompletionScreen';
import type { StackParams } from '../types/navigation';
import { CoordinatorTabs } from './CoordinatorTabs';
import { usePhotoDraftRecovery } from './usePhotoDraftRecovery';
import { WorkerTabs } from './WorkerTabs';

const Stack = createNativeStackNavigator<StackParams>();

/** From iOS 26 the back swipe starts anywhere, where it competes with panning a map or a photo. */
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

/** A role has only its own routes. A change of `navigationKey` closes all open screens. */
export function RootStack(): ReactElement {
  const role = useAppSelector(selectRole);
  const userId = useAppSelector(selectUserId);
  usePhotoDraftRecovery();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Group navigationKey={`${role}:${userId}`}>
        {role === undefined && <Stack.Screen name="SignIn" component={SignInScreen} />}
        {role === 'worker' && (
          <>
            <Stack.Screen name="WorkerTabs" component={WorkerTabs} />
            <Stack.Screen name="JobDetail" component={JobDetailScreen} />
            <Stack.Screen name="Route" component={RouteScreen} options={EDGE_SWIPE_OPTIONS} />
            <Stack.Screen name="LocationCheck" component={LocationCheckScreen} />
            <Stack.Screen name="VisitCompletion" component={VisitCompletionScreen} />
            <Stack.Screen
              name="PhotoReview"
              component={PhotoReviewScreen}
              options={EDGE_SWIPE_OPTIONS}
            />
            <Stack.Screen
              name="Signature"
              component={SignatureScreen}
              // A stroke from left to right would otherwise start the back swipe.
              options={{ gestureEnabled: false }}
            />
          </>
        )}
        {role === 'coordinator' && (
          <>
            <Stack.Screen name="CoordinatorTabs" component={CoordinatorTabs} />
            <Stack.Screen name="JobEditor" component={JobEditorScreen} />
            <Stack.Screen name="Correction" component={CorrectionScreen} />
            <Stack.Screen
              name="ClientEditor"
              component={ClientEditorScreen}
              options={EDGE_SWIPE_OPTIONS}
            />
            <Stack.Screen name="ClientHistory" component={ClientHistoryScreen} />
            <Stack.Screen name="WorkerEditor" component={WorkerEditorScreen} />
            <Stack.Screen name="Roster" component={RosterScreen} />
            <Stack.Screen name="Reassignment" component={ReassignmentScreen} />
            <Stack.Screen name="Timesheets" component={TimesheetsScreen} />
          </>
        )}
        {role !== undefined && (
          <>
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Password" component={PasswordScreen} />
            <Stack.Screen name="Sync" component={SyncScreen} />
            <Stack.Screen name="Conversation" component={ConversationScreen} />
            <Stack.Screen name="WorkerHours" component={WorkerHoursScreen} />
            <Stack.Screen
              name="Attachment"
              component={AttachmentScreen}
              options={EDGE_SWIPE_OPTIONS}
            />
            <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
          </>
        )}
        <Stack.Screen name="MagicLinkRequest" component={MagicLinkRequestScreen} />
        <Stack.Screen name="MagicLinkVerify" component={MagicLinkVerifyScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
