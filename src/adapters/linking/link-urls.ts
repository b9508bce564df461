import { Platform } from "react-native";

/** Converts an extension marker ("x12", "ext. 12") to a comma, which makes the dialer pause. */
export function buildPhoneUrl(phoneNumber: string): string {
  const dialString = phoneNumber.replace(/ext|x|#/i, ",").replace(/[^\d+,]/g, "");
  return `tel:${dialString}`;
}

export function buildDirectionsUrl(address: string): string {
  const destination = encodeURIComponent(address);
  return Platform.OS === "android"
    ? `geo:0,0?q=${destination}`
    : `https://maps.apple.com/?daddr=${destination}`;
}
