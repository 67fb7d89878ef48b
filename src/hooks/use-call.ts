import type { UseMutationResult } from "@tanstack/react-query";
import { callLink } from "@/lib/emergency/links";
import { useAction } from "./use-action";

export function useCall(): UseMutationResult<unknown, Error, string> {
  return useAction(
    (app, phone: string) => app.phone.openUrl(callLink(phone)),
    "Couldn't open the dialler",
  );
}
