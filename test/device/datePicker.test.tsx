import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDatePicker } from '../../src/device/native/NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('../../src/components/Sheet', () => ({ Sheet: ({ children }) => children }));
jest.mock('../../src/components/Button', () => ({
  Button: ({ label, onPress }) => {
    const { Text } = jest.requireActual('react-native');
    return <Text onPress={onPress}>{label}</Text>;
  },
}));

const CHOSEN_DATE = new Date(2027, 1, 1);

function createProps() {
  return {
    mode: 'date',
    value: new Date(2027, 0, 11),
    labels: { title: 'Due date', confirm: 'Done', language: 'lo' },
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
}

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  it('does not reopen the dialog when the screen renders again', () => {
    render(<NativeDatePicker {...createProps()} />);

    screen.rerender(<NativeDatePicker {...createProps()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('hands the date to the latest onConfirm', () => {
    const latestProps = createProps();
    render(<NativeDatePicker {...createProps()} />);
    screen.rerender(<NativeDatePicker {...latestProps} />);

    getDialogOptions().onValueChange({}, CHOSEN_DATE);

    expect(latestProps.onConfirm).toHaveBeenCalledWith(CHOSEN_DATE);
  });

  it.each(['onDismiss', 'onError'])('cancels after %s', callbackName => {
    const props = createProps();
    render(<NativeDatePicker {...props} />);

    getDialogOptions()[callbackName]();

    expect(props.onCancel).toHaveBeenCalled();
  });

  it('closes the dialog when it unmounts', () => {
    render(<NativeDatePicker {...createProps()} />);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('on iOS', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

  it('confirms the selection once, when the button is pressed', () => {
    const props = createProps();
    render(<NativeDatePicker {...props} />);

    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, CHOSEN_DATE);
    fireEvent.press(screen.getByText('Done'));

    expect(props.onConfirm.mock.calls).toEqual([[CHOSEN_DATE]]);
  });
});
