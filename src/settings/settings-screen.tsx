import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { confirmAction } from "@/components/ui/confirm-action";
import { TabHeader } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { showToast } from "@/components/ui/toast-store";
import { resetProgress } from "@/learn/progress-store";
import { getPreferences, usePreferences } from "@/preferences/preferences-store";
import type { Services } from "@/services/services";
import { useServices } from "@/services/services-context";
import { getStorage } from "@/storage/storage";
import { AboutSection } from "./about/about-section";
import { BackupSection } from "./backup-section";
import { EditorSection } from "./editor-section";
import { ProSection } from "./pro-section";
import { ActionRow, SwitchRow } from "./settings-rows";
import { SettingsSection } from "./settings-section";

async function confirmProgressReset(services: Services): Promise<void> {
  const isConfirmed = await confirmAction({
    title: "Reset learning progress?",
    message:
      "Every lesson and challenge will be marked as not started, and the code you wrote in " +
      "challenges will be deleted. Your projects are kept.",
    confirmLabel: "Reset",
    isDestructive: true,
  });
  if (isConfirmed) {
    resetProgress(services);
    showToast("Learning progress reset", "success");
  }
}

function setAnalyticsConsent(services: Services, analyticsConsent: boolean): void {
  getPreferences(services).update((preferences) => ({ ...preferences, analyticsConsent }));
  // A withdrawal must hold at the next launch even if the app ends before the debounced write.
  void getStorage(services).flush();
}

export function SettingsScreen(): ReactNode {
  const services = useServices();
  const { analyticsConsent } = usePreferences();
  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScrollView contentContainerStyle={styles.content}>
        <EditorSection />
        <ProSection />
        <SettingsSection title="Learning">
          <ActionRow
            title="Reset learning progress"
            detail="Your projects are kept"
            buttonLabel="Reset"
            onPress={() => void confirmProgressReset(services)}
          />
        </SettingsSection>
        <BackupSection />
        <SettingsSection title="Privacy">
          <SwitchRow
            title="Share analytics"
            detail="Crash reports only, never your code"
            isOn={analyticsConsent}
            onChange={(isOn) => setAnalyticsConsent(services, isOn)}
          />
        </SettingsSection>
        <AboutSection />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  content: { paddingHorizontal: spacing[16], paddingBottom: spacing[24] },
}));
