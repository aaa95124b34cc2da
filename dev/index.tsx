import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";
// Imported first, because it configures Unistyles before any module creates a style sheet.
import { Root } from "@/root";
import { createProductionServices } from "@/production-services";
import type { Services } from "@/services/services";
import { createBrowserServices } from "./browser-services";
import { registerDeveloperMenu } from "./developer-menu";
import { createFakeBilling } from "./fake-billing";

const productionServices = createProductionServices();
const billing = createFakeBilling(productionServices.keyValueStore);

const services: Services = {
  ...productionServices,
  ...(Platform.OS === "web" && createBrowserServices()),
  billing,
};

registerDeveloperMenu(billing);
registerRootComponent(() => <Root services={services} />);
