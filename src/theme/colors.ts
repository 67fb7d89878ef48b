/** Violet is for actions and blue for water. The last four mean risk, and come with the word. */
export type Tone = "neutral" | "action" | "water" | "low" | "moderate" | "high" | "extreme";

export type Ink = Tone | "main" | "onBand" | "onBandSoft" | "onFill" | "onBright";

export type Colors = {
  page: string;
  card: string;
  border: string;
  fieldBorder: string;
  track: string;
  selectedPill: string;
  scrim: string;
  band: readonly [string, string, string];
  bandChip: string;
  /** Solid buttons, under `ink.onFill`. */
  fill: { action: string; danger: string };
  /** Text and icons. */
  ink: Record<Ink, string>;
  /** Soft backgrounds, under `ink.main` or the same tone's ink. */
  wash: Record<Tone, string>;
  /** Lines and bars in charts. */
  mark: Record<Tone, string>;
  /** Labels on the band, under `ink.onBright`. */
  bright: Record<Tone, string>;
};

const onDark = { onBand: "#FFFFFF", onBandSoft: "#D3CCF2", onFill: "#FFFFFF", onBright: "#191534" };

const bright: Colors["bright"] = {
  neutral: "#C4C1D4",
  action: "#FFFFFF",
  water: "#A5D4FF",
  low: "#72E2A4",
  moderate: "#FCDF5A",
  high: "#FFAB57",
  extreme: "#FF8585",
};

export const lightColors: Colors = {
  page: "#F6F5FB",
  card: "#FFFFFF",
  border: "#E2DEF0",
  fieldBorder: "#8B86A8",
  track: "#E9E7F2",
  selectedPill: "#FFFFFF",
  scrim: "#0E0C1D99",
  band: ["#1B1847", "#30226E", "#4B2A94"],
  bandChip: "#FFFFFF1C",
  fill: { action: "#5B2FD1", danger: "#C81E2E" },
  ink: {
    ...onDark,
    main: "#191534",
    neutral: "#57527A",
    action: "#5B2FD1",
    water: "#0B5FB0",
    low: "#146C3C",
    moderate: "#735A00",
    high: "#A03F00",
    extreme: "#B3162A",
  },
  wash: {
    neutral: "#F2F0F9",
    action: "#EEE8FE",
    water: "#E2F0FE",
    low: "#DEF5E7",
    moderate: "#FCF3C6",
    high: "#FFE8D4",
    extreme: "#FEE3E5",
  },
  mark: {
    neutral: "#8B86A8",
    action: "#5B2FD1",
    water: "#1F83E3",
    low: "#21A05A",
    moderate: "#D9AE00",
    high: "#F07814",
    extreme: "#DB2437",
  },
  bright,
};

export const darkColors: Colors = {
  page: "#0E0C1D",
  card: "#1A1730",
  border: "#322D52",
  fieldBorder: "#7B75A0",
  track: "#2A2647",
  selectedPill: "#4C4578",
  scrim: "#000000B3",
  band: ["#14123A", "#241A56", "#38206F"],
  bandChip: "#FFFFFF1C",
  fill: { action: "#7048E8", danger: "#D12A3A" },
  ink: {
    ...onDark,
    main: "#F3F1FC",
    neutral: "#B4AFD1",
    action: "#BCA6FF",
    water: "#7CC0FF",
    low: "#72E2A4",
    moderate: "#F5D95C",
    high: "#FFAB57",
    extreme: "#FF9494",
  },
  wash: {
    neutral: "#252140",
    action: "#2F2360",
    water: "#142E4F",
    low: "#143526",
    moderate: "#38300E",
    high: "#42260F",
    extreme: "#471A24",
  },
  mark: {
    neutral: "#7B75A0",
    action: "#A488FF",
    water: "#4BA6FA",
    low: "#3FC97E",
    moderate: "#F0CB2E",
    high: "#FB8F32",
    extreme: "#FA5563",
  },
  bright,
};
