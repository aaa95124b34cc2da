import { useEffect, useEffectEvent, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";
import type { Drawing } from "./drawing";
import { startFrameLoop } from "./frame-loop";
import { type Picture, Player } from "./player";

export interface Playback {
  picture: Picture;
  isPlaying: boolean;
  skipToEnd: () => void;
  replay: () => void;
}

// A list can unmount and remount the view, and the animation must not start again when it does.
const players = new WeakMap<object, Player>();

function getPlayer({ identity }: Drawing): Player {
  const player = players.get(identity) ?? new Player();
  players.set(identity, player);
  return player;
}

export function usePlayback(drawing: Drawing): Playback {
  const player = getPlayer(drawing);
  const [state, setState] = useState(() => createState(player, player.getPicture(drawing)));
  if (state.player !== player) {
    setState(createState(player, player.getPicture(drawing)));
  }
  const { picture, isSkipping } = state;
  const isMotionReduced = useReducedMotion();
  const isPlaying = !picture.isFull && picture.commandCount < drawing.commands.length;

  const playFrame = useEffectEvent((elapsedMs: number) => {
    const nextPicture = player.advance(drawing, elapsedMs, isSkipping || isMotionReduced);
    setState((current) => ({ ...current, picture: nextPicture }));
  });

  useEffect(
    () => (isPlaying ? startFrameLoop((elapsedMs) => playFrame(elapsedMs)) : undefined),
    [isPlaying, player],
  );

  return {
    picture,
    isPlaying,
    skipToEnd: () => setState((current) => ({ ...current, isSkipping: true })),
    replay: () => setState(createState(player, player.seek(drawing, 0))),
  };
}

interface PlaybackState {
  player: Player;
  picture: Picture;
  isSkipping: boolean;
}

function createState(player: Player, picture: Picture): PlaybackState {
  return { player, picture, isSkipping: false };
}
