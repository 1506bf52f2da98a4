import { buildJobSummary, buildProfile, WORKER_ID } from '../../../dev/testing/api-builders';
import {
  flushPromises,
  restartTestRuntime,
  setAirplaneMode,
  startTestRuntime,
} from '../../../dev/testing/test-runtime';
import { selectTodayJobSummaries } from '../job-summaries/job-summary-selectors';
import { themeChanged } from '../preferences/preferences-slice';
import { synchronizeData } from '../sync/sync-thunks';
import { changeProfileSettings } from './profile-thunks';
import { signInWithTokens, signOut } from './session-thunks';

it('applies a setting offline, and saves it after a restart and a reconnect', async () => {
  const firstRuntime = await startTestRuntime();
  await setAirplaneMode(firstRuntime, true);
  firstRuntime.store.dispatch(changeProfileSettings({ app_lock: true }));

  const runtime = await restartTestRuntime(firstRuntime);
  expect(runtime.store.getState().preferences.app_lock).toBe(true);

  await setAirplaneMode(runtime, false);
  expect(runtime.server.getRequests('PATCH /me').map(({ body }) => body)).toEqual([
    { app_lock: true },
  ]);
});

it('saves large controls that were turned on before signing in', async () => {
  const { server, store } = await startTestRuntime({ profile: null });
  store.dispatch(changeProfileSettings({ large_ui: true }));

  await store.dispatch(signInWithTokens(server.issueTokens(WORKER_ID)));
  await flushPromises();

  expect(server.data.profiles[0]?.large_ui).toBe(true);
});

it('adopts a setting that was changed on another device', async () => {
  const { server, store } = await startTestRuntime();
  server.data.profiles = [buildProfile({ large_ui: true })];

  await store.dispatch(synchronizeData());

  expect(store.getState().preferences.large_ui).toBe(true);
});

it('keeps the theme and large controls, but not the app lock, after sign-out', async () => {
  const runtime = await startTestRuntime({
    profile: buildProfile({ large_ui: true, app_lock: true }),
  });
  runtime.store.dispatch(themeChanged('light'));

  runtime.store.dispatch(signOut());
  const { store } = await restartTestRuntime(runtime);

  expect(store.getState().preferences).toMatchObject({
    theme: 'light',
    large_ui: true,
    app_lock: false,
  });
});

it("loads the new role's data when the profile's role changes", async () => {
  const { server, store } = await startTestRuntime({ jobSummaries: [buildJobSummary()] });
  server.data.profiles = [buildProfile({ role: 'coordinator' })];

  await store.dispatch(synchronizeData());

  expect(selectTodayJobSummaries(store.getState())).toHaveLength(1);
});
