import { toast } from "burnt";
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import type { FeedbackService } from "../services";

export const feedback: FeedbackService = {
  errorToast: (title) => toast({ title, preset: "error", haptic: "error" }),
  haptic: () => void impactAsync(ImpactFeedbackStyle.Medium),
};
