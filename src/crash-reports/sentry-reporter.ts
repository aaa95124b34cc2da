import type * as Sentry from "@sentry/react-native";
import { allowlistEvent, type BuildInfo } from "./allowlist-event";
import type { CrashReporter } from "./crash-reporter";

type SentrySdk = typeof Sentry;

interface SentryReporterOptions {
  /** Without a DSN the reporter never loads the SDK. */
  dsn: string | undefined;
  build: BuildInfo;
  /** Called only after consent, so that none of the SDK's code runs before it. */
  loadSdk: () => Promise<SentrySdk>;
}

export function createSentryReporter({
  dsn,
  build,
  loadSdk,
}: SentryReporterOptions): CrashReporter {
  // A new object for each period of consent, so that work begun in an earlier period is dropped.
  let consent: object | null = null;
  let activeSdk: SentrySdk | null = null;
  let initialisation = Promise.resolve();

  function initialiseSdk(sdk: SentrySdk, ownConsent: object): void {
    sdk.init({
      dsn,
      release: build.release,
      // The native SDKs write events to disk, retry them, and send their own crashes and sessions
      // without calling `beforeSend`. Without them the transport is one `fetch` with no retry.
      enableNative: false,
      enableNativeNagger: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      defaultIntegrations: false,
      integrations: [sdk.reactNativeErrorHandlersIntegration(), sdk.dedupeIntegration()],
      beforeSend(event, hint) {
        hint.attachments = [];
        return consent === ownConsent ? allowlistEvent(event, build) : null;
      },
    });
    activeSdk = sdk;
  }

  async function loadAndInitialise(ownConsent: object): Promise<void> {
    // A load failure has no destination to be reported to, so the next `start` loads again.
    const sdk = await loadSdk().catch(() => null);
    if (consent !== ownConsent) {
      return;
    }
    if (sdk === null) {
      consent = null;
    } else {
      initialiseSdk(sdk, ownConsent);
    }
  }

  return {
    start() {
      if (dsn && consent === null) {
        consent = {};
        initialisation = loadAndInitialise(consent);
      }
    },

    stop() {
      consent = null;
      void activeSdk?.close();
      // The SDK cannot remove its global error handlers; without a client they capture nothing.
      activeSdk?.getCurrentScope().setClient(undefined);
      activeSdk = null;
    },

    reportError(error) {
      if (consent !== null) {
        void initialisation.then(() => activeSdk?.captureException(error));
      }
    },
  };
}
