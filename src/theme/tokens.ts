const darkColors = {
  background: "#0B2A20",
  surface: "#11382B",
  surfaceVariant: "#194737",
  activeColumn: "#27553A",
  divider: "#22503F",
  outline: "#5B957C",
  textPrimary: "#F6F2E6",
  textSecondary: "#B4CCBF",
  primary: "#F2C14E",
  onPrimary: "#1E1703",
  positive: "#86E8AC",
  negative: "#FFB0A3",
  scrim: "#03120DB8",
  dieFace: "#FFFDF6",
  dieEdge: "#FFFDF6",
  diePip: "#16261F",
  switchThumb: "#FFFFFF",
  onPlayerColor: "#16261F",
};

export type Colors = typeof darkColors;
export type ColorToken = keyof Colors;
export type ColorScheme = "dark" | "light";

const lightColors: Colors = {
  background: "#F5EFDF",
  surface: "#FFFCF4",
  surfaceVariant: "#EDE5CF",
  activeColumn: "#DDEEDC",
  divider: "#E4DBC3",
  outline: "#8F876B",
  textPrimary: "#16261F",
  textSecondary: "#526157",
  primary: "#12664A",
  onPrimary: "#FFFFFF",
  positive: "#136B3B",
  negative: "#AD3226",
  scrim: "#16261F80",
  dieFace: "#FFFDF6",
  dieEdge: "#B5AE97",
  diePip: "#16261F",
  switchThumb: "#FFFFFF",
  onPlayerColor: "#16261F",
};

export const palettes: Record<ColorScheme, Colors> = { dark: darkColors, light: lightColors };

export const playerColors = [
  "#FFA585",
  "#82D2F7",
  "#CDB0FF",
  "#B9E373",
  "#FFA3C9",
  "#74E2D0",
  "#FFDC91",
  "#B3C1FF",
];

export const neutralPlayerColor = "#B9C2BB";

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { cell: 9, tile: 16, card: 24, sheet: 28, pill: 999 };

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;
export const MOTION_DURATION_MS = 180;
