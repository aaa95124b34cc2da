import { registerRootComponent } from "expo";
import { createProductionServices } from "@/production-services";
import { Root } from "@/root";

const services = createProductionServices();

registerRootComponent(() => <Root services={services} />);
