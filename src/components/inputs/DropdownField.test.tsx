import { fireEvent, screen } from '@testing-library/react-native';

import { mockViewMeasurement } from '../../../dev/testing/mock-view-measurement';
import { renderComponent } from '../../../dev/testing/render-component';
import { DropdownField, type DropdownFieldProps } from './DropdownField';

const OPTIONS = Array.from({ length: 3000 }, (_, index) =>
  Object.freeze({ value: `id-${index}`, label: `Client ${index}` }),
);

function buildField(props: Partial<DropdownFieldProps<string>>) {
  return (
    <DropdownField label="Client" options={OPTIONS} value={null} onChange={jest.fn()} {...props} />
  );
}

function openField(props: Partial<DropdownFieldProps<string>> = {}) {
  renderComponent(buildField(props));
  fireEvent.press(screen.getByRole('button', { name: 'Client, Choose' }));
}

beforeEach(() => {
  jest.useFakeTimers();
  mockViewMeasurement();
});

it('reports the chosen option', () => {
  const onChange = jest.fn();
  openField({ onChange });

  fireEvent.press(screen.getByRole('option', { name: 'Client 2' }));

  expect(onChange).toHaveBeenCalledWith('id-2', OPTIONS[2]);
});

it('renders only the first rows of a long list', () => {
  openField();

  expect(screen.getAllByRole('option').length).toBeLessThan(30);
});

it('leaves filtering to the caller in a server-side search', () => {
  const onSearchChange = jest.fn();
  openField({ onSearchChange, options: OPTIONS.slice(0, 1) });

  fireEvent.changeText(screen.getByLabelText('Search'), 'Northcote');

  expect(onSearchChange).toHaveBeenCalledWith('Northcote');
  expect(screen.getByRole('option')).toHaveTextContent('Client 0');
});

it('clears the search when it closes', () => {
  const onSearchChange = jest.fn();
  openField({ onSearchChange });
  fireEvent.changeText(screen.getByLabelText('Search'), 'Northcote');

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onSearchChange).toHaveBeenLastCalledWith('');
});

it('keeps showing a choice that is no longer among the options', () => {
  openField();
  fireEvent.press(screen.getByRole('option', { name: 'Client 2' }));

  screen.rerender(buildField({ value: 'id-2', options: [] }));

  expect(screen.getByRole('button', { name: 'Client, Client 2' })).toBeOnTheScreen();
});
