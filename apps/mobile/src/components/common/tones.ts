import type { ColorToken } from "../../theme/colors";

/** The background class and foreground colour of each badge and banner tone. */
export const TONES = {
  neutral: { background: "bg-surface-muted", color: "text" },
  surface: { background: "bg-surface-raised", color: "text" },
  strong: { background: "bg-text", color: "text-inverse" },
  accent: { background: "bg-accent-muted", color: "accent-text" },
  info: { background: "bg-route-muted", color: "route" },
  success: { background: "bg-success-muted", color: "success" },
  warning: { background: "bg-warning-muted", color: "warning" },
  danger: { background: "bg-danger-muted", color: "danger" },
} satisfies Record<string, { background: string; color: ColorToken }>;

export type Tone = keyof typeof TONES;
