import NetInfo from "@react-native-community/netinfo";

import { createDeviceNetwork } from "../device-network";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function subscribeToNetwork(knownState) {
  const reportedValues = [];
  let emitState;
  NetInfo.addEventListener.mockImplementation((handler) => {
    emitState = handler;
    if (knownState) {
      handler(knownState);
    }
  });
  createDeviceNetwork().subscribe((isOnline) => reportedValues.push(isOnline));
  return { reportedValues, emitState };
}

describe("createDeviceNetwork", () => {
  it("reports a known state at once", () => {
    expect(subscribeToNetwork({ isConnected: false }).reportedValues).toEqual([false]);
  });

  it("reports online until the state is known", () => {
    expect(subscribeToNetwork(undefined).reportedValues).toEqual([true]);
  });

  it("reports only changes of connectivity", () => {
    const { reportedValues, emitState } = subscribeToNetwork({ type: "wifi", isConnected: true });

    emitState({ type: "cellular", isConnected: true });
    emitState({ type: "none", isConnected: false });

    expect(reportedValues).toEqual([true, false]);
  });
});
