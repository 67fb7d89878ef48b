import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import type { BrowserContextOptions } from "@playwright/test";
import sirv from "sirv";

export const PHONE_BROWSER: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  locale: "en-GB",
  timezoneId: "America/Phoenix",
};

/** Serves what `npm run build:preview` wrote, on a free loopback port, until the process ends. */
export async function servePreview(): Promise<string> {
  const server = createServer(sirv("dev/dist", { maxAge: 3600 }))
    .listen(0, "127.0.0.1")
    .unref();
  await once(server, "listening");
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
