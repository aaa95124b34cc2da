import { BottomTabs } from "@/shell/bottom-tabs";

export default BottomTabs;
