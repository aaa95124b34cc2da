import { PaywallScreen } from "@/pro/paywall-screen";

export default PaywallScreen;
