import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { Component, type ReactNode, useEffect } from "react";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { removeSheet, sheetStore } from "@/components/ui/sheet-store";
import type { Services } from "@/services/services";
import { getStorage } from "@/storage/storage";

interface ErrorBoundaryProps {
  services: Services;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/**
 * Reload remounts the screens and keeps the stores, so an edit that could not be written yet
 * survives it.
 */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.services.crashReporter.reportError(error);
    // The sheet may be what threw, and it would render again after Reload.
    removeSheet(sheetStore.getState().sheetId);
  }

  override render(): ReactNode {
    const { services, children } = this.props;
    if (!this.state.hasError) {
      return children;
    }
    return <CrashScreen services={services} onReload={() => this.setState({ hasError: false })} />;
  }
}

interface CrashScreenProps {
  services: Services;
  onReload: () => void;
}

function CrashScreen({ services, onReload }: CrashScreenProps): ReactNode {
  // This effect runs after the cleanups of the unmounted screens, so it also saves their edits.
  useEffect(() => {
    void getStorage(services).flush();
  }, [services]);

  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        tint="yellow"
        title="Something went wrong"
        message="The problem is in Pynook, not in your code. Reload to get back to your work."
      >
        <Button label="Reload" variant="primary" onPress={onReload} />
      </EmptyState>
    </Screen>
  );
}
