import { fireEvent, screen } from '@testing-library/react-native';

import { buildCoordinatorProfile, buildJob } from '../../../dev/testing/api-builders';
import { flushUpdates, renderScreen } from '../../../dev/testing/render-with-store';
import type { TestRuntimeOptions } from '../../../dev/testing/test-runtime';
import type { ScreenProps } from '../../types/navigation';
import { NoteEditorScreen } from './NoteEditorScreen';

const job = buildJob();

/** Stays mounted after `goBack`, as the screen does during the closing animation. */
function NoteEditorWithoutBack({ navigation, route }: ScreenProps<'NoteEditor'>) {
  return <NoteEditorScreen route={route} navigation={{ ...navigation, goBack: jest.fn() }} />;
}

async function renderEditor(options?: TestRuntimeOptions) {
  const { device, server } = await renderScreen(
    'NoteEditor',
    NoteEditorWithoutBack,
    { jobId: job.id },
    { jobs: [job], ...options },
  );
  return {
    controls: device.controls,
    getSentNotes: () => server.getRequests('POST /notes').map(({ body }) => body),
  };
}

function pressSave() {
  fireEvent.press(screen.getByRole('button', { name: 'Save note' }));
}

function saveNote(body: string) {
  fireEvent.changeText(screen.getByLabelText('Note'), body);
  return flushUpdates(pressSave);
}

it.each([
  ['blank', ' \n', 'Please fill this in.'],
  ['over 2000 code points', 'a'.repeat(2001), 'Use 2000 characters or fewer.'],
])('rejects a note that is %s', async (_, body, expectedMessage) => {
  const { getSentNotes } = await renderEditor();

  await saveNote(body);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(getSentNotes()).toEqual([]);
});

it('accepts 2000 code points outside the Basic Multilingual Plane', async () => {
  const { getSentNotes } = await renderEditor();

  await saveNote('🙂'.repeat(2000));

  expect(getSentNotes()).toHaveLength(1);
});

it('records one note for a double tap', async () => {
  const { getSentNotes } = await renderEditor();
  fireEvent.changeText(screen.getByLabelText('Note'), 'Ate well.');

  await flushUpdates(() => {
    pressSave();
    pressSave();
  });

  expect(getSentNotes()).toHaveLength(1);
});

it('keeps the text and reports the failure when storage is full', async () => {
  const { controls } = await renderEditor();
  fireEvent.changeText(screen.getByLabelText('Note'), 'Ate well.');
  controls.setState({ isStorageFull: true });

  await flushUpdates(pressSave);

  expect(screen.getByText(/couldn't be saved on your phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Ate well.');
});

it('offers a coordinator no concern switch', async () => {
  await renderEditor({ profile: buildCoordinatorProfile() });

  expect(screen.queryByRole('switch')).toBeNull();
});

it("sends a coordinator's note", async () => {
  const { getSentNotes } = await renderEditor({ profile: buildCoordinatorProfile() });

  await saveNote('Phoned her daughter. ');

  expect(getSentNotes()).toMatchObject([{ body: 'Phoned her daughter.', concern: null }]);
});
