import { space, themedStyles } from "@/theme";

export const useFrameStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { gap: space.md, padding: space.lg },
  pinned: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.card,
  },
}));
