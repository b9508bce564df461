import { act, screen } from "@testing-library/react-native";

import { showToast } from "@/stores/toast-store";
import { pressButton } from "@test/actions/screen-actions";
import { renderComponent } from "@test/app/render-component";

import { Text } from "../text";

beforeEach(() => jest.useFakeTimers());

describe("showToast", () => {
  it("removes a plain toast after three seconds", async () => {
    renderComponent(<Text>Clients</Text>);
    act(() => showToast({ message: "Client saved" }));
    const toast = screen.getByText("Client saved");

    await act(() => jest.advanceTimersByTimeAsync(3000));

    expect(toast).not.toBeOnTheScreen();
  });

  it("gives a replacing toast its full duration", async () => {
    renderComponent(<Text>Clients</Text>);
    act(() => showToast({ message: "Client saved" }));
    await act(() => jest.advanceTimersByTimeAsync(2000));

    act(() => showToast({ message: "Vehicle saved" }));
    await act(() => jest.advanceTimersByTimeAsync(2000));

    expect(screen.getByText("Vehicle saved")).toBeOnTheScreen();
  });

  it("keeps Undo available for longer than a plain toast", async () => {
    renderComponent(<Text>Clients</Text>);
    act(() => showToast({ message: "Client deleted", onUndo: jest.fn() }));

    await act(() => jest.advanceTimersByTimeAsync(7000));

    expect(screen.getByRole("button", { name: "Undo" })).toBeOnTheScreen();
  });

  it("offers Undo only once", async () => {
    const onUndo = jest.fn();
    const { user } = renderComponent(<Text>Clients</Text>);
    act(() => showToast({ message: "Client deleted", onUndo }));

    await pressButton(user, "Undo");

    expect(onUndo).toHaveBeenCalledTimes(1);
    expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
  });

  it("plays the error haptic for a failure", () => {
    const { standIns } = renderComponent(<Text>Clients</Text>);

    act(() => showToast({ message: "Couldn't save", tone: "danger" }));

    expect(standIns.haptics.notifications).toEqual(["error"]);
  });
});
