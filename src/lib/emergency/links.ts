import { Platform } from "react-native";

function dialable(phone: string): string {
  return phone.replace(/[^\d+]/g, "");
}

export function callLink(phone: string): string {
  return `tel:${dialable(phone)}`;
}

export function textLink(phone: string, message: string): string {
  const separator = Platform.OS === "ios" ? "&" : "?";
  return `sms:${dialable(phone)}${separator}body=${encodeURIComponent(message)}`;
}
