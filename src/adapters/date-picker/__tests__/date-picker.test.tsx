import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen, userEvent } from "@testing-library/react-native";

import { StandInSafeAreaProvider } from "@dev/stand-ins/stand-in-safe-area";

import { AndroidDatePicker } from "../android-date-picker";
import { IosDatePicker } from "../ios-date-picker";

jest.mock("@react-native-community/datetimepicker", () => {
  const { View } = jest.requireActual("react-native");
  return {
    __esModule: true,
    default: (props) => <View testID="native-picker" {...props} />,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
  };
});

const selectedDate = new Date(2027, 0, 15);

function buildProps() {
  return { mode: "date", value: new Date(2027, 0, 8), onConfirm: jest.fn(), onCancel: jest.fn() };
}

beforeEach(() => jest.clearAllMocks());

describe("AndroidDatePicker", () => {
  it("confirms the date that the dialog returns", () => {
    const props = buildProps();
    render(<AndroidDatePicker {...props} />);

    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, selectedDate);

    expect(props.onConfirm).toHaveBeenCalledWith(selectedDate);
  });

  it("does not reopen the dialog when its parent renders again", () => {
    render(<AndroidDatePicker {...buildProps()} />);

    screen.rerender(<AndroidDatePicker {...buildProps()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});

describe("IosDatePicker", () => {
  function renderWithSelection() {
    const props = buildProps();
    render(<IosDatePicker {...props} />, { wrapper: StandInSafeAreaProvider });
    fireEvent(screen.getByTestId("native-picker"), "valueChange", {}, selectedDate);
    return props;
  }

  it("confirms the selection on OK", async () => {
    const { onConfirm } = renderWithSelection();

    await userEvent.press(screen.getByRole("button", { name: "OK" }));

    expect(onConfirm).toHaveBeenCalledWith(selectedDate);
  });

  it("discards the selection on Cancel", async () => {
    const { onConfirm, onCancel } = renderWithSelection();

    await userEvent.press(screen.getByRole("button", { name: "Cancel" }));

    expect(onCancel).toHaveBeenCalled();
    expect(onConfirm).not.toHaveBeenCalled();
  });
});
