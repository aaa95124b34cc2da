export const colors = {
  page: "#181B1A",
  card: "#1E2120",
  input: "#272A29",
  secondary: "#343736",
  sunken: "#141716",
  text: "#FAFAFA",
  muted: "#A1A5A4",
  lineNumber: "#868A89",
  accentFill: "#20744A",
  accent: "#7CCBA0",
  destructiveFill: "#C64F43",
  error: "#E89090",
  onFill: "#FFFFFF",
  border: "rgba(255, 255, 255, 0.06)",
  outline: "rgba(255, 255, 255, 0.14)",
  pressed: "rgba(255, 255, 255, 0.08)",
  errorSurface: "#29201F",
  tipSurface: "#282820",
  currentLine: "#202E27",
} as const;

export const tints = {
  green: "#7CCBA0",
  blue: "#8AB4E8",
  yellow: "#E0BE6E",
  cyan: "#6EC2CC",
  purple: "#C49AE0",
  red: "#E89090",
} as const;

export type Tint = keyof typeof tints;

/** Each tint at 16% opacity: the background behind an icon or label of that tint. */
export const tintSurfaces: Record<Tint, string> = {
  green: `${tints.green}29`,
  blue: `${tints.blue}29`,
  yellow: `${tints.yellow}29`,
  cyan: `${tints.cyan}29`,
  purple: `${tints.purple}29`,
  red: `${tints.red}29`,
};

export const codeColors = {
  plain: "#ABB2BF",
  keyword: "#C678DD",
  string: "#98C379",
  number: "#D19A66",
  function: "#61AFEF",
  class: "#E5C07B",
  operator: "#56B6C2",
  comment: "#8B949E",
} as const;

export const spacing = {
  2: 2,
  4: 4,
  6: 6,
  8: 8,
  12: 12,
  16: 16,
  24: 24,
  32: 32,
  48: 48,
} as const;

export const radii = { key: 6, card: 8, sheet: 16, full: 999 } as const;

export const fonts = {
  regular: "Inter_400Regular",
  italic: "Inter_400Regular_Italic",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  code: "JetBrainsMono_400Regular",
  codeBold: "JetBrainsMono_700Bold",
} as const;

export const fontSizes = {
  meta: 13,
  interface: 15,
  prose: 16,
  header: 17,
  section: 19,
  title: 24,
  code: 14,
} as const;

export const sizes = {
  touchTarget: 44,
  header: 56,
  icon: 20,
  smallIcon: 16,
  iconStroke: 1.75,
  /** Pages and sheets are centred at these widths on tablets and in landscape. */
  maxContentWidth: 720,
  maxSheetWidth: 560,
} as const;

export const CODE_LINE_HEIGHT_RATIO = 1.5;

export const theme = {
  colors,
  tints,
  tintSurfaces,
  codeColors,
  spacing,
  radii,
  fonts,
  fontSizes,
  sizes,
} as const;
