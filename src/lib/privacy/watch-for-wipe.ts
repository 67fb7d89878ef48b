import type { Runtime } from "../runtime";

/** Work that waits on the outside world asks this before it writes. */
export function watchForWipe(app: Runtime): () => boolean {
  const { profile } = app.settings;
  const owner = profile.getState().id;
  return () => profile.getState().id !== owner;
}
