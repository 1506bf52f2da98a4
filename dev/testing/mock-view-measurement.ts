import { View } from 'react-native';

/** A dropdown's list opens only once its anchor has been measured. */
export function mockViewMeasurement(): void {
  jest
    .spyOn(View.prototype, 'measureInWindow')
    .mockImplementation(callback => callback(16, 100, 358, 0));
}
