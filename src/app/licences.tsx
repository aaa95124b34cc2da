import { LicencesScreen } from "@/settings/about/licences-screen";

export default LicencesScreen;
