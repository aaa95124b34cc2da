import { createCursor, type Cursor } from "./cursor";
import type { Drawing } from "./drawing";
import { type DrawingCommand, getDurationMs } from "./drawing-command";
import { createLineFigure, type Figure } from "./figure";
import { type Layer, Scene } from "./scene";

/** An animation starts at the program's own speed. A long one then accelerates to fit. */
const OWN_SPEED_MS = 3000;
const RATE_DOUBLING_MS = 400;
const ACCELERATED_DURATION_MS = 12_000;
/** How long commands that follow the last `update()` wait for the rest of their frame. */
const PARTIAL_FRAME_DELAY_MS = 200;
/** These bound the work of one frame, so that Stop responds while a large drawing appears. */
const MAX_COMMANDS_PER_FRAME = 20_000;
const MAX_NEW_FIGURES_PER_FRAME = 1000;

/** What to render at one moment. */
export interface Picture {
  background: string;
  layers: Layer[];
  /** The part of a line that a turtle has covered so far. */
  partialLine: Figure | null;
  cursors: Cursor[];
  /** The number of commands that have been applied completely. */
  commandCount: number;
  /** True when no further command can be shown. */
  isFull: boolean;
}

/** Applies the commands of one drawing to a scene as time passes. */
export class Player {
  private scene = new Scene();
  private commandCount = 0;
  /** Animation time already spent on the next command. */
  private progressMs = 0;
  private playedMs = 0;
  /** The value of `playedMs` when the drawing last grew, and its length since then. */
  private arrival = { playedMs: 0, commandCount: 0 };

  /** Plays `elapsedMs` of the animation. Skipping plays as much as fits in one frame. */
  advance(drawing: Drawing, elapsedMs: number, isSkipping = false): Picture {
    this.playedMs += elapsedMs;
    const maxRate = drawing.durationMs / ACCELERATED_DURATION_MS;
    const rampRate = 2 ** ((this.playedMs - OWN_SPEED_MS) / RATE_DOUBLING_MS);
    const rate = Math.max(1, Math.min(rampRate, maxRate));
    const endCount = Math.min(
      this.countReadyCommands(drawing),
      this.commandCount + MAX_COMMANDS_PER_FRAME,
    );
    const endFigureCount = this.scene.figureCount + MAX_NEW_FIGURES_PER_FRAME;
    let availableMs = isSkipping ? Infinity : this.progressMs + elapsedMs * rate;
    this.progressMs = 0;
    for (const command of drawing.commands.slice(this.commandCount, endCount)) {
      if (availableMs < getDurationMs(command)) {
        this.progressMs = availableMs;
        break;
      }
      availableMs -= getDurationMs(command);
      this.applyCommand(command);
      if (this.scene.figureCount >= endFigureCount) {
        break;
      }
    }
    return this.getPicture(drawing);
  }

  /** Jumps to the state after the first `commandCount` commands. */
  seek(drawing: Drawing, commandCount: number): Picture {
    if (commandCount < this.commandCount) {
      this.scene = new Scene();
      this.commandCount = 0;
      this.playedMs = 0;
      this.arrival = { playedMs: 0, commandCount: 0 };
    }
    this.progressMs = 0;
    for (const command of drawing.commands.slice(this.commandCount, commandCount)) {
      this.applyCommand(command);
    }
    return this.getPicture(drawing);
  }

  getPicture(drawing: Drawing): Picture {
    const { scene, commandCount } = this;
    const picture: Picture = {
      background: scene.background,
      layers: scene.getLayers(),
      partialLine: null,
      cursors: [...scene.cursors.values()].filter((cursor) => cursor.isVisible),
      commandCount,
      isFull: scene.isFull,
    };
    return this.addMotion(picture, drawing.commands[commandCount]);
  }

  /** Holds back a frame that has arrived only in part, which would flicker. */
  private countReadyCommands({ commands, updatedCommandCount }: Drawing): number {
    if (this.arrival.commandCount !== commands.length) {
      this.arrival = { playedMs: this.playedMs, commandCount: commands.length };
    }
    const isWaiting = this.playedMs - this.arrival.playedMs < PARTIAL_FRAME_DELAY_MS;
    return isWaiting ? (updatedCommandCount ?? commands.length) : commands.length;
  }

  private applyCommand(command: DrawingCommand): void {
    if (!this.scene.isFull) {
      this.scene.applyCommand(command);
      this.commandCount += 1;
    }
  }

  private addMotion(picture: Picture, command: DrawingCommand | undefined): Picture {
    if (this.progressMs === 0 || (command?.op !== "line" && command?.op !== "move")) {
      return picture;
    }
    const start = this.scene.cursors.get(command.turtle) ?? createCursor(command.turtle);
    const fraction = this.progressMs / command.ms;
    const moved: Cursor = {
      ...start,
      x: start.x + (command.x - start.x) * fraction,
      y: start.y + (command.y - start.y) * fraction,
      angle: start.angle + (command.angle - start.angle) * fraction,
    };
    return {
      ...picture,
      partialLine: command.op === "line" ? createLineFigure(start, moved) : null,
      cursors: picture.cursors.map((cursor) => (cursor === start ? moved : cursor)),
    };
  }
}
