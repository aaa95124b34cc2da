import { memo, type ReactNode } from "react";
import { Circle, G, Path, Polygon, Text } from "react-native-svg";
import { fonts } from "@/styles/tokens";
import type { Cursor } from "./cursor";
import { TEXT_LINE_HEIGHT_RATIO } from "./drawing-command";
import { type Figure, formatSegments } from "./figure";

/** Tk anchors text at the bottom of its last line, which is this far below the baseline. */
const TEXT_DESCENT_RATIO = 0.22;

interface FigureViewProps {
  figure: Figure;
  minLineWidth: number;
}

export const FigureView = memo(function FigureView({
  figure,
  minLineWidth,
}: FigureViewProps): ReactNode {
  const [x = 0, y = 0] = figure.points;
  switch (figure.kind) {
    case "lines":
      return (
        <Path
          d={formatSegments(figure.points)}
          fill="none"
          stroke={figure.color}
          strokeWidth={Math.max(figure.width, minLineWidth)}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      );
    case "fill":
      return <PolygonView points={figure.points} fill={figure.color} />;
    case "dot":
      return <Circle cx={x} cy={y} r={figure.size / 2} fill={figure.color} />;
    case "stamp":
      return <CursorView cursor={{ ...figure.cursor, x, y }} />;
    case "text": {
      const { text, size, face, anchor } = figure.command;
      return text.split("\n").map((line, index, lines) => (
        <Text
          key={index}
          x={x}
          y={y - size * (TEXT_DESCENT_RATIO + (lines.length - 1 - index) * TEXT_LINE_HEIGHT_RATIO)}
          fill={figure.color}
          fontFamily={fonts[face]}
          fontSize={size}
          textAnchor={anchor}
        >
          {/* SVG collapses ordinary spaces. */}
          {line.replaceAll(" ", "\u00a0")}
        </Text>
      ));
    }
  }
});

export const CursorView = memo(function CursorView({ cursor }: { cursor: Cursor }): ReactNode {
  return (
    <G transform={`translate(${cursor.x} ${cursor.y}) rotate(${cursor.angle})`}>
      {cursor.polygons.map((polygon, index) => (
        <PolygonView
          key={index}
          points={polygon.points}
          fill={polygon.fill ?? cursor.fillColor}
          stroke={polygon.outline ?? cursor.penColor}
          strokeWidth={cursor.outlineWidth}
        />
      ))}
    </G>
  );
});

interface PolygonViewProps {
  points: number[];
  fill: string;
  stroke?: string;
  strokeWidth?: number;
}

function PolygonView({ points, ...paint }: PolygonViewProps): ReactNode {
  // The native path parser throws on an empty or odd list of coordinates.
  if (points.length === 0 || points.length % 2 === 1) {
    return null;
  }
  return <Polygon {...paint} points={points.join(" ")} fillRule="evenodd" strokeLinejoin="round" />;
}
