import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import type { Runtime } from "@/lib/runtime";
import { useRuntime } from "./use-runtime";

/** Runs a use case from a screen. If it fails, a toast says so. */
export function useAction<Input = void, Result = void>(
  run: (app: Runtime, input: Input) => Result | Promise<Result>,
  failure = "Couldn't save that",
): UseMutationResult<Result, Error, Input> {
  const app = useRuntime();
  return useMutation({
    mutationFn: async (input: Input) => run(app, input),
    onError: () => app.feedback.errorToast(failure),
  });
}
