import { registerRootComponent } from "expo";
// Imported first, because it configures Unistyles before any module creates a style sheet.
import { Root } from "@/root";
import { createProductionServices } from "@/production-services";

const services = createProductionServices();

registerRootComponent(() => <Root services={services} />);
