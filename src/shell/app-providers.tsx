import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { SheetHost } from "@/components/ui/sheet-host";
import { ToastHost } from "@/components/ui/toast-host";
import { ErrorBoundary } from "@/crash-reports/error-boundary";
import { useCrashConsent } from "@/crash-reports/use-crash-consent";
import type { Services } from "@/services/services";
import { ServicesContext } from "@/services/services-context";
import { colors } from "@/styles/tokens";
import { useFlushOnBackground } from "./use-flush-on-background";
import { useLaunch } from "./use-launch";

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  useCrashConsent(services);
  const isLaunched = useLaunch(services);
  useFlushOnBackground(services);

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.page }}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <StatusBar style="light" />
            {isLaunched && (
              <>
                <services.RunnerHost />
                <ErrorBoundary services={services}>
                  <SheetHost>{children}</SheetHost>
                </ErrorBoundary>
                <ToastHost />
              </>
            )}
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
