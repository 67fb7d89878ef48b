import { z } from "zod/v3";
import { persist, type StorageValue } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";
import { NewerVersionError } from "../newer-version-error";
import type { SettingsStorage } from "../services";

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ state: z.unknown(), version: z.number().int().min(1) });

export type SavedStore<State> = Omit<StoreApi<State>, "setState"> & {
  /** Rejects if what is stored can't be read, and leaves it as it is. */
  load: () => Promise<void>;
  /** For what the user chose: if the write fails, it rejects and takes the change back. */
  save: (change: Partial<State>) => Promise<void>;
  /** For what the app found out: it is true, and holds for this run, even if the write fails. */
  remember: (change: Partial<State>) => Promise<void>;
  clear: () => Promise<void>;
};

export function createSavedStore<State extends object>(
  storage: SettingsStorage,
  key: string,
  schema: z.ZodType<State>,
  initial: NoInfer<State>,
): SavedStore<State> {
  const name = `noonshade.${key}`;
  let loadError: unknown;

  const store = createStore<State>()(
    persist(() => initial, {
      name,
      version: FORMAT_VERSION,
      storage: {
        getItem: async () => {
          const text = await storage.getItem(name);
          return text === null ? null : readStored(text, schema);
        },
        setItem: (_name, value) => storage.setItem(name, JSON.stringify(value)),
        removeItem: () => storage.removeItem(name),
      },
      skipHydration: true,

      onRehydrateStorage: () => (_state, error) => {
        loadError = error;
      },
    }),
  );

  async function load(): Promise<void> {
    if (store.persist.hasHydrated()) return;
    await store.persist.rehydrate();
    if (!store.persist.hasHydrated()) throw loadError;
  }

  async function write(change: Partial<State>): Promise<void> {
    // A write before loading has ended would overwrite what is stored.
    if (!store.persist.hasHydrated()) throw new Error(`${name} has not been read`);
    await store.setState(change);
  }

  function remember(change: Partial<State>): Promise<void> {
    return write(change).catch(() => undefined);
  }

  async function save(change: Partial<State>): Promise<void> {
    const before = store.getState();
    try {
      await write(change);
    } catch (error) {
      await remember(before);
      throw error;
    }
  }

  async function clear(): Promise<void> {
    await remember(initial);
    await storage.removeItem(name);
  }

  const { getState, getInitialState, subscribe } = store;
  return { getState, getInitialState, subscribe, load, save, remember, clear };
}

/** Throws on anything unexpected, because a failed read must never pass for a fresh install. */
function readStored<State>(text: string, schema: z.ZodType<State>): StorageValue<State> {
  const { state, version } = envelopeSchema.parse(JSON.parse(text));
  if (version > FORMAT_VERSION) throw new NewerVersionError();
  return { state: schema.parse(state), version };
}
