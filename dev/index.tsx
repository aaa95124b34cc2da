import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { createProductionServices } from "@/production-services";
import { Root } from "@/root";
import type { Services } from "@/services/services";
import { createBrowserServices } from "./browser-services";

const services: Services = {
  ...createProductionServices(),
  ...(Platform.OS === "web" && createBrowserServices()),
};

registerRootComponent(() => <Root services={services} />);
