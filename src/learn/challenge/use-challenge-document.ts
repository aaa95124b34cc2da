import { useEffect, useState } from "react";
import type { Challenge } from "@/content/content-types";
import { createMemoryDocument, type EditorDocument } from "@/editor/editor-document";
import { findEntry } from "@/learn/progress";
import { getProgress, recordActivity } from "@/learn/progress-store";
import { useServices } from "@/services/services-context";

/** Marks `challenge` as viewed, and returns its code as a document that saves every change. */
export function useChallengeDocument({ id, starterCode }: Challenge): EditorDocument {
  const services = useServices();
  const [document] = useState(() =>
    createMemoryDocument({
      content: findEntry(getProgress(services).store.getState(), id)?.lastCode ?? starterCode,
      onChange(code) {
        const lastCode = code === starterCode ? null : code;
        recordActivity(services, { itemId: id, itemType: "challenge", state: "viewed", lastCode });
      },
    }),
  );

  useEffect(() => {
    recordActivity(services, { itemId: id, itemType: "challenge", state: "viewed" });
  }, [services, id]);

  return document;
}
