import DateTimePicker from '@react-native-community/datetimepicker';
import { BlurView } from '@sbaiahmed1/react-native-blur';
import { render } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';

import { nativeViews } from '../../src/platform/native/nativeViews';
import { setPlatform } from './support/setPlatform';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.mock('@sbaiahmed1/react-native-blur', () => ({ BlurView: jest.fn(() => null) }));
jest.mock('react-native-pdf', () => jest.fn(() => null));

const getLatestProps = (component) => component.mock.lastCall[0];

describe('DateTimePicker', () => {
  const defaultProps = { mode: 'date', value: '1990-03-01', locale: 'es-MX', is24Hour: true, colorScheme: 'dark' };
  const createPicker = (props) => <nativeViews.DateTimePicker {...defaultProps} {...props} />;

  beforeEach(() => setPlatform('ios'));

  test("passes a date as noon in the device's time zone", () => {
    render(createPicker({ value: '1990-03-01' }));

    expect(getLatestProps(DateTimePicker).value).toEqual(new Date(1990, 2, 1, 12));
  });

  test("passes a time as wall-clock fields in the device's time zone", () => {
    render(createPicker({ mode: 'time', value: '02:30' }));

    const { value } = getLatestProps(DateTimePicker);
    expect([value.getHours(), value.getMinutes()]).toEqual([2, 30]);
  });

  test.each([
    ['date', '2027-02-03'],
    ['time', '00:05'],
  ])('reports the selected %s as %s', (mode, expectedValue) => {
    const onChange = jest.fn();
    render(createPicker({ mode, value: expectedValue, onChange }));

    getLatestProps(DateTimePicker).onValueChange({}, new Date(2027, 1, 3, 0, 5));

    expect(onChange).toHaveBeenCalledWith(expectedValue);
  });

  test.each([
    ['date', '1990-03-01', true, 'es-MX'],
    ['time', '14:00', true, 'en-GB'],
    ['time', '14:00', false, 'en-US'],
  ])('on iOS shows the %s %s with is24Hour: %s in the locale %s', (mode, value, is24Hour, expectedLocale) => {
    render(createPicker({ mode, value, is24Hour }));

    expect(getLatestProps(DateTimePicker).locale).toBe(expectedLocale);
  });

  test('on Android passes stable callbacks that call the latest props', () => {
    setPlatform('android');
    const { rerender } = render(createPicker({ onChange: jest.fn(), onDismiss: jest.fn() }));
    const initialProps = getLatestProps(DateTimePicker);
    const onDismiss = jest.fn();

    rerender(createPicker({ onChange: jest.fn(), onDismiss }));
    initialProps.onDismiss();

    expect(getLatestProps(DateTimePicker).onValueChange).toBe(initialProps.onValueChange);
    expect(getLatestProps(DateTimePicker).onDismiss).toBe(initialProps.onDismiss);
    expect(onDismiss).toHaveBeenCalledTimes(1);
  });
});

test('PdfView shows the local file with trustAllCerts disabled', () => {
  const onError = jest.fn();

  render(<nativeViews.PdfView uri="file:///plan" accessibilityLabel="Plan" onError={onError} />);

  expect(getLatestProps(Pdf)).toMatchObject({ source: { uri: 'file:///plan' }, trustAllCerts: false, onError });
});

test('BlurView has a dark fallback color in the dark scheme', () => {
  render(<nativeViews.BlurView colorScheme="dark" />);

  expect(getLatestProps(BlurView)).toMatchObject({ blurType: 'dark', reducedTransparencyFallbackColor: '#000000' });
});
