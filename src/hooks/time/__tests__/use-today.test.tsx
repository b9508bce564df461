import { act, renderHook } from "@testing-library/react-native";

import { clearAppStateListeners, setAppState } from "@test/app/app-state";

import { useToday } from "../use-today";

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

beforeEach(() => {
  clearAppStateListeners();
  jest.useFakeTimers({ now: new Date("2027-01-08T23:59:00") });
});

afterEach(() => {
  jest.useRealTimers();
});

describe("useToday", () => {
  it("changes at each local midnight", () => {
    const { result } = renderHook(useToday);

    act(() => jest.advanceTimersByTime(MINUTE_MS));
    expect(result.current).toBe("2027-01-09");

    act(() => jest.advanceTimersByTime(DAY_MS));
    expect(result.current).toBe("2027-01-10");
  });

  it("changes when the app returns to the foreground on a later date", () => {
    const { result } = renderHook(useToday);
    jest.setSystemTime(new Date("2027-01-11T07:00:00"));

    act(() => setAppState("active"));

    expect(result.current).toBe("2027-01-11");
  });
});
