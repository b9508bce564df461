import { openURL } from "expo-linking";
import { Platform } from "react-native";

import { deviceLinking } from "../device-linking";

jest.mock("expo-linking", () => ({ openURL: jest.fn() }));

describe("deviceLinking", () => {
  it.each([
    ["(916) 555-0142", "tel:9165550142"],
    ["+1 916.555.0142", "tel:+19165550142"],
    ["916-555-0142 ext. 12", "tel:9165550142,12"],
  ])("dials %s as %s", async (phoneNumber, expectedUrl) => {
    await deviceLinking.callPhone(phoneNumber);

    expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
  });

  it("opens an encoded address in the platform's maps app", async () => {
    await deviceLinking.openDirections("5th & Main #2");

    expect(openURL).toHaveBeenLastCalledWith(
      Platform.select({
        ios: "https://maps.apple.com/?daddr=5th%20%26%20Main%20%232",
        android: "geo:0,0?q=5th%20%26%20Main%20%232",
      }),
    );
  });

  it("reports a URL that no app handles as unavailable", async () => {
    openURL.mockRejectedValueOnce(new Error("Unable to open URL"));

    expect(await deviceLinking.callPhone("9165550142")).toBe("unavailable");
  });
});
