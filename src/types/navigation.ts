import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LocationReading } from '../domain/location-outcome';
import type { SeriesConflict } from '../services/api/generated/types.gen';
import type { Period } from '../services/timesheets/period';

export type WorkerTabParams = {
  Schedule: undefined;
  Messages: undefined;
};

export type CoordinatorTabParams = {
  Dashboard: undefined;
  Exceptions: undefined;
  People: { section: 'clients' | 'workers' } | undefined;
  Inbox: undefined;
};

/** Date parameters are local calendar dates, formatted `YYYY-MM-DD`. */
export type StackParams = {
  SignIn: undefined;
  MagicLinkRequest: { email: string; purpose: 'sign_in' | 'reset_password' };
  MagicLinkVerify: { code: string };

  Settings: undefined;
  Password: { isOffer: boolean } | undefined;
  Sync: undefined;
  Conversation: { workerId: string };
  WorkerHours: { workerId: string; initialPeriod?: Period };
  Attachment: { jobId: string; attachmentId: string };

  WorkerTabs: NavigatorScreenParams<WorkerTabParams> | undefined;
  JobDetail: { jobId: string };
  Route: { jobId: string };
  LocationCheck: {
    jobId: string;
    kind: 'check_in' | 'check_out';
    initialReading?: LocationReading;
    /** The back-to-back job that Visit completion showed. */
    offeredJobId?: string;
  };
  VisitCompletion: { jobId: string };
  NoteEditor: { jobId: string; isNoAnswerReport?: boolean };
  PhotoReview: undefined;
  Signature: { jobId: string };

  CoordinatorTabs: NavigatorScreenParams<CoordinatorTabParams> | undefined;
  JobEditor: {
    jobId?: string;
    clientId?: string;
    workerId?: string;
    date?: string;
    /** Books a replacement for this unbooked date of a series, and dismisses the conflict. */
    seriesConflict?: SeriesConflict;
  };
  Correction: { jobId: string; workerId: string; acceptedEventId?: string };
  ClientEditor: { clientId?: string };
  ClientHistory: { clientId: string };
  WorkerEditor: { workerId?: string };
  Roster: { date?: string; workerId?: string; clientId?: string };
  Reassignment: { workerId: string; date: string };
  Timesheets: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

type TabParams = WorkerTabParams & CoordinatorTabParams;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
