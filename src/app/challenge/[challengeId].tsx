import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ChallengeScreen } from "@/learn/challenge/challenge-screen";

export default function ChallengeRoute(): ReactNode {
  const { challengeId } = useLocalSearchParams<{ challengeId: string }>();
  return <ChallengeScreen challengeId={challengeId} />;
}
