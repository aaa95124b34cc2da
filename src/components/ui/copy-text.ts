import { setStringAsync } from "expo-clipboard";
import { showToast } from "./toast-store";

interface CopyMessages {
  success: string;
  failure: string;
}

/** Writes `text` to the clipboard and shows the result in a toast. Never rejects. */
export async function copyText(text: string, messages: CopyMessages): Promise<void> {
  const isCopied = await setStringAsync(text).catch(() => false);
  if (isCopied) {
    showToast(messages.success, "success");
  } else {
    showToast(messages.failure, "error");
  }
}
