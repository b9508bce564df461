import { act } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";

/** Returns a function that calls the newest back button listener, as Android does. */
export function mockAndroidBackButton(): () => Promise<unknown> {
  jest.replaceProperty(Platform, "OS", "android");
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  const event = { type: "hardwareBackPress", timeStamp: 0 };
  return () => act(async () => addEventListener.mock.lastCall?.[1](event));
}
