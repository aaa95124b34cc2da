import { TemplatesScreen } from "@/templates/templates-screen";

export default TemplatesScreen;
