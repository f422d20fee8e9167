import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';

import { DatePicker } from '@/services/device/DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_DATE = new Date(2027, 0, 12, 12);
const PICKED_DATE = new Date(2027, 0, 15, 12);

const props = {
  initialDate: INITIAL_DATE,
  language: 'ja',
  accentColor: '#000000',
  onSelect: jest.fn(),
  onClose: jest.fn(),
  Container: ({ children }) => <View testID="container">{children}</View>,
};

function getNativeProps() {
  const picker = Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker;
  return picker.mock.lastCall[0];
}

const pickDate = () => act(() => getNativeProps().onValueChange({}, PICKED_DATE));

beforeEach(async () => {
  jest.clearAllMocks();
  await render(<DatePicker {...props} />);
});

test('opens on the initial date, with no minimum date', () => {
  expect(getNativeProps()).toMatchObject({ mode: 'date', value: INITIAL_DATE });
  expect(getNativeProps()).not.toHaveProperty('minimumDate');
});

test('reports the picked date', async () => {
  await pickDate();

  expect(props.onSelect.mock.calls).toEqual([[PICKED_DATE]]);
});

if (Platform.OS === 'android') {
  test('opens one dialog, however often it renders', async () => {
    await screen.rerender(<DatePicker {...props} initialDate={new Date(INITIAL_DATE)} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('closes after a selection', async () => {
    await pickDate();

    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  test.each(['onDismiss', 'onError'])('closes with no selection on %s', (eventName) => {
    getNativeProps()[eventName]();

    expect(props.onClose).toHaveBeenCalledTimes(1);
    expect(props.onSelect).not.toHaveBeenCalled();
  });
} else {
  test("is drawn inline in the container, in the app's language and theme", () => {
    expect(screen.getByTestId('container')).toBeOnTheScreen();
    expect(getNativeProps()).toMatchObject({
      display: 'inline',
      locale: 'ja',
      themeVariant: 'light',
    });
  });

  test('stays open on the picked date', async () => {
    await pickDate();

    expect(getNativeProps().value).toEqual(PICKED_DATE);
    expect(props.onClose).not.toHaveBeenCalled();
  });
}
