import { nanoid } from "nanoid/non-secure";
import { catchUpDiary } from "../diary/catch-up-diary";
import type { Runtime } from "../runtime";
import { isOnboarded, type Profile } from "./profile";

/** Saves the change, then scores today again. Past days keep what they had. */
export async function saveProfile(app: Runtime, change: Partial<Profile>): Promise<void> {
  await app.settings.profile.save(change);
  if (isOnboarded(app.settings.profile.getState())) catchUpDiary(app);
}

export function finishOnboarding(app: Runtime): Promise<void> {
  return saveProfile(app, { id: nanoid(), createdAt: new Date(app.now()).toISOString() });
}
