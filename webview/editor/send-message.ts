import type { PageMessage } from "@/editor/editor-messages";
import { sendToApp } from "../app-bridge";

export function sendMessage(message: PageMessage): void {
  sendToApp(message);
}
