import { act, renderHook } from "@testing-library/react-native";
import { AppState } from "react-native";

import { useToday } from "@/hooks/time/use-today";

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

beforeEach(() => {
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
    const [, notifyStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
    jest.setSystemTime(new Date("2027-01-11T07:00:00"));

    act(() => notifyStateChange("active"));

    expect(result.current).toBe("2027-01-11");
  });
});
