import type { ReactNode } from "react";
import { Text, type TextProps } from "./text";
import { useAnnouncement } from "./use-announcement";

/** Text whose changes a screen reader announces. */
export function LiveText(props: TextProps & { children: string }): ReactNode {
  useAnnouncement(props.children);
  return <Text {...props} />;
}
