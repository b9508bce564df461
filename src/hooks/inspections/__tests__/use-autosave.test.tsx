import { renderHook } from "@testing-library/react-native";
import { z } from "zod/v3";

import { isOverwriteActive } from "@/stores/overwrite-store";
import { clearAppStateListeners, setAppState } from "@test/app/app-state";

import { AUTOSAVE_INTERVAL_MS, useAutosave } from "../use-autosave";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderAutosave() {
  const saveValue = jest.fn();
  const hook = renderHook((text) => useAutosave(text, z.string().max(5), "", saveValue), {
    initialProps: "",
  });
  return { ...hook, saveValue };
}

describe("useAutosave", () => {
  it("writes once for several keystrokes", () => {
    const { rerender, saveValue } = renderAutosave();
    for (const text of ["W", "Wo", "Wor", "Worn"]) rerender(text);

    jest.advanceTimersByTime(3 * AUTOSAVE_INTERVAL_MS);

    expect(saveValue.mock.calls).toEqual([["Worn"]]);
  });

  it("saves when the app leaves the foreground", () => {
    clearAppStateListeners();
    const { rerender, saveValue } = renderAutosave();
    rerender("Worn");

    setAppState("background");

    expect(saveValue).toHaveBeenCalledWith("Worn");
  });

  it("saves on unmount", () => {
    const { rerender, unmount, saveValue } = renderAutosave();
    rerender("Worn");

    unmount();

    expect(saveValue).toHaveBeenCalledWith("Worn");
  });

  it.each([
    ["saves over another device's value as an overwrite", "Torn", true],
    ["saves over its own value as an ordinary edit", "Wo", false],
  ])("%s", async (_name, storedValue, expectedIsOverwrite) => {
    const saveValue = jest.fn(async () => isOverwriteActive());
    const { rerender, result } = renderHook(
      (props) => useAutosave(props.text, z.string(), props.storedValue, saveValue),
      { initialProps: { text: "", storedValue: "" } },
    );
    rerender({ text: "Wo", storedValue: "" });
    await result.current();
    rerender({ text: "Worn", storedValue });

    await result.current();

    expect(await saveValue.mock.results[1].value).toBe(expectedIsOverwrite);
  });

  it("does not save invalid text", async () => {
    const { rerender, result, saveValue } = renderAutosave();
    rerender("Too long");

    expect(await result.current()).toBe(false);
    expect(saveValue).not.toHaveBeenCalled();
  });

  it("retries a failed save", async () => {
    const { rerender, saveValue } = renderAutosave();
    saveValue.mockRejectedValueOnce(new Error("Disk full"));
    rerender("Worn");

    await jest.advanceTimersByTimeAsync(3 * AUTOSAVE_INTERVAL_MS);

    expect(saveValue).toHaveBeenCalledTimes(2);
  });
});
