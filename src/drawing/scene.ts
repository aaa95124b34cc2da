import { createCursor, type Cursor, rescaleCursors, updateCursor } from "./cursor";
import type { DrawingCommand, TurtleCommand } from "./drawing-command";
import { COORDINATES_PER_SEGMENT, createLineFigure, type Figure } from "./figure";

/** Each figure and each turtle is a native view, so their number is bounded. */
export const MAX_FIGURE_COUNT = 20_000;
const MAX_TURTLE_COUNT = 2000;
const MAX_SEGMENTS_PER_FIGURE = 32;
const FIGURES_PER_LAYER = 32;

/** Consecutive figures. A layer keeps its identity until one of them changes. */
export type Layer = (Figure | null)[];

/** The state of the canvas after some commands. Applying a command costs constant time. */
export class Scene {
  background = "#ffffff";
  figureCount = 0;
  readonly cursors = new Map<number, Cursor>();
  /** In paint order. An erased figure leaves null, so that the other indexes stay valid. */
  private readonly figures: (Figure | null)[] = [];
  /** For each turtle, the figure index of each of its marks, or null if it has none. */
  private readonly marks = new Map<number, (number | null)[]>();
  /** Segments that the last figure's pen has drawn with nothing else painted since. */
  private readonly topmostSegments = new Set<string>();
  private layers: Layer[] = [];
  private readonly changedLayerIndexes = new Set<number>();

  get isFull(): boolean {
    return this.figureCount >= MAX_FIGURE_COUNT || this.cursors.size >= MAX_TURTLE_COUNT;
  }

  applyCommand(command: DrawingCommand): void {
    if ("turtle" in command) {
      const cursor = this.cursors.get(command.turtle) ?? createCursor(command.turtle);
      this.applyMarkCommand(cursor, command);
      this.cursors.set(cursor.id, updateCursor(cursor, command));
    } else if (command.op === "background") {
      this.background = command.color;
    } else if (command.op === "rescale") {
      this.rescale(command.x, command.y);
    }
  }

  getLayers(): Layer[] {
    if (this.changedLayerIndexes.size > 0) {
      const length = Math.ceil(this.figures.length / FIGURES_PER_LAYER);
      this.layers = Array.from({ length }, (_, index) => {
        const cachedLayer = this.changedLayerIndexes.has(index) ? undefined : this.layers[index];
        const start = index * FIGURES_PER_LAYER;
        return cachedLayer ?? this.figures.slice(start, start + FIGURES_PER_LAYER);
      });
      this.changedLayerIndexes.clear();
    }
    return this.layers;
  }

  private applyMarkCommand(cursor: Cursor, command: TurtleCommand): void {
    const marks = this.marks.get(cursor.id) ?? [];
    this.marks.set(cursor.id, marks);
    const points = [cursor.x, cursor.y];
    switch (command.op) {
      case "line":
        marks.push(this.addLine(cursor, command));
        break;
      case "dot":
        marks.push(
          this.addFigure({ kind: "dot", points, color: command.color, size: command.size }),
        );
        break;
      case "text":
        marks.push(this.addFigure({ kind: "text", points, color: cursor.penColor, command }));
        break;
      case "stamp":
        marks.push(this.addFigure({ kind: "stamp", points, cursor }));
        break;
      case "beginFill":
        marks.push(this.addFigure({ kind: "fill", points: [], color: "none" }));
        break;
      case "endFill":
        this.completeFill(marks[command.index] ?? null, command.points, cursor.fillColor);
        break;
      case "erase":
        if (command.index < marks.length) {
          this.removeMark(marks[command.index] ?? null);
          marks[command.index] = null;
        }
        break;
      case "truncate":
        while (marks.length > command.count) {
          this.removeMark(marks.pop() ?? null);
        }
        break;
      default:
    }
  }

  /** Returns null for a line that only retraces another, as most endless loops soon do. */
  private addLine(cursor: Cursor, end: { x: number; y: number }): number | null {
    const line = createLineFigure(cursor, end);
    const lastIndex = this.figures.length - 1;
    const last = this.figures[lastIndex];
    const isSamePen =
      last?.kind === "lines" &&
      last.turtle === cursor.id &&
      last.color === cursor.penColor &&
      last.width === cursor.penWidth;
    const segment = line.points.join();
    if (!isSamePen) {
      this.topmostSegments.clear();
    } else if (this.topmostSegments.has(segment)) {
      return null;
    }
    this.topmostSegments.add(segment);
    if (!isSamePen || last.points.length >= MAX_SEGMENTS_PER_FIGURE * COORDINATES_PER_SEGMENT) {
      return this.addFigure(line);
    }
    this.setFigure(lastIndex, { ...last, points: last.points.concat(line.points) });
    return lastIndex;
  }

  private completeFill(figureIndex: number | null, points: number[], color: string): void {
    if (figureIndex !== null && this.figures[figureIndex]?.kind === "fill") {
      this.setFigure(figureIndex, { kind: "fill", points, color });
    }
  }

  private addFigure(figure: Figure): number {
    this.figureCount += 1;
    this.setFigure(this.figures.length, figure);
    return this.figures.length - 1;
  }

  private removeMark(figureIndex: number | null): void {
    const figure = figureIndex === null ? null : this.figures[figureIndex];
    if (figureIndex === null || !figure) {
      return;
    }
    this.topmostSegments.clear();
    if (figure.kind === "lines" && figure.points.length > COORDINATES_PER_SEGMENT) {
      const points = figure.points.slice(0, -COORDINATES_PER_SEGMENT);
      this.setFigure(figureIndex, { ...figure, points });
      return;
    }
    this.figureCount -= 1;
    this.setFigure(figureIndex, null);
    // A program that clears and redraws reuses the same indexes, and so the same native views.
    while (this.figures.at(-1) === null) {
      this.figures.pop();
      this.changedLayerIndexes.add(Math.floor(this.figures.length / FIGURES_PER_LAYER));
    }
  }

  private setFigure(index: number, figure: Figure | null): void {
    this.figures[index] = figure;
    this.changedLayerIndexes.add(Math.floor(index / FIGURES_PER_LAYER));
  }

  private rescale(xFactor: number, yFactor: number): void {
    this.topmostSegments.clear();
    rescaleCursors(this.cursors, xFactor, yFactor);
    for (const [figureIndex, figure] of this.figures.entries()) {
      if (figure !== null) {
        const points = figure.points.map((value, index) => value * (index % 2 ? yFactor : xFactor));
        this.setFigure(figureIndex, { ...figure, points });
      }
    }
  }
}
