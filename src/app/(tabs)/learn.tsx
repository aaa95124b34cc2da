import { LearnScreen } from "@/learn/learn-screen";

export default LearnScreen;
