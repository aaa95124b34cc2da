import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { type Tint, tints } from "@/styles/tokens";
import { Icon } from "./icon";

interface IconTileProps {
  icon: LucideIcon;
  tint: Tint;
  size?: number;
}

export function IconTile({ icon, tint, size = 40 }: IconTileProps): ReactNode {
  return (
    <View style={styles.tile(tint, size)}>
      <Icon icon={icon} color={tints[tint]} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create(({ tintSurfaces }) => ({
  tile: (tint: Tint, size: number) => ({
    width: size,
    height: size,
    borderRadius: size / 5,
    backgroundColor: tintSurfaces[tint],
    alignItems: "center",
    justifyContent: "center",
  }),
}));
