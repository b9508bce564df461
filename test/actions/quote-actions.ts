import { act, fireEvent, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import type { User } from "@test/app/render-app";

import { openTab, pressText } from "./screen-actions";

export async function openQuoteList(user: User): Promise<void> {
  await openTab(user, "Billing");
  await pressText(user, "Quotes");
}

export async function openQuote(user: User, number: string): Promise<void> {
  await openQuoteList(user);
  await pressText(user, new RegExp(number));
}

export async function drawSignature(): Promise<void> {
  fireEvent(await screen.findByLabelText("Signature pad"), "layout", {
    nativeEvent: { layout: { width: 320 } },
  });
  const points = [20, 20, 120, 220].map((x) => ({ x, y: x / 2 }));
  await act(async () => fireGestureHandler(getByGestureTestId("signature"), points));
}
