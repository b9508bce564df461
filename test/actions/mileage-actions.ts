import { screen } from "@testing-library/react-native";

import type { User } from "@test/app/render-app";

import { fillField, openFromMore, pressButton } from "./screen-actions";

export async function openMileage(user: User): Promise<void> {
  await openFromMore(user, "Mileage");
  await screen.findByText(/business miles/);
}

/** Adds a complete business trip by hand, from the Mileage screen. */
export async function logTrip(user: User, miles: string): Promise<void> {
  await pressButton(user, "Add trip");
  await fillField(user, "Miles", miles);
  await fillField(user, "Purpose", "Front brakes");
  await fillField(user, "To", "418 Alder St");
  await pressButton(user, "Save trip");
}
