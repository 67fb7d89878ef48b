import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { CrashFallback } from "@/components/frame/Trouble";
import { NowProvider } from "@/hooks/use-now";
import { usePhoneEvents } from "@/hooks/use-phone-events";
import { RuntimeContext } from "@/hooks/use-runtime";
import { useStartUp } from "@/hooks/use-start-up";
import { runtimeFor } from "@/lib/runtime";
import type { Services } from "@/lib/services";
import { Navigation } from "@/navigation/Navigation";
import { StartFaultScreen } from "@/screens/start-fault";
import { ThemeProvider } from "@/theme";

export function App({ services }: { services: Services }): ReactNode {
  const runtime = runtimeFor(services);
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider preload={false}>
              <ThemeProvider>
                <NowProvider>
                  <StatusBar style="light" />
                  <Start />
                </NowProvider>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </RuntimeContext>
  );
}

function Start(): ReactNode {
  usePhoneEvents();
  const { state, retry } = useStartUp();
  if (state === "starting") return null;
  if (state !== "ready") return <StartFaultScreen fault={state} onRetry={retry} />;
  return (
    <ErrorBoundary FallbackComponent={CrashFallback}>
      <Navigation />
    </ErrorBoundary>
  );
}
