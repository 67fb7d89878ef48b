import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { QueryErrorResetBoundary } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { CrashFallback } from "@/components/frame/Trouble";
import type { StackRoutes } from "./routes";

export const Stack = createNativeStackNavigator<StackRoutes>();

/** Each screen draws its own header, on the band. */
export const NO_HEADER = { headerShown: false };

/** A screen that throws takes no other with it, and still offers the call button. */
export function guarded({ children }: { children: ReactNode }): ReactElement {
  return (
    <QueryErrorResetBoundary>
      {({ reset }) => (
        <ErrorBoundary FallbackComponent={CrashFallback} onReset={reset}>
          {children}
        </ErrorBoundary>
      )}
    </QueryErrorResetBoundary>
  );
}
