import { RADIUS, SPACE, themed } from "@/src/shared/theme/theme";

export const useFieldStyles = themed((palette) => ({
  field: { gap: SPACE.xs },
  box: {
    minHeight: 48,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADIUS.field,
    backgroundColor: palette.card,
    color: palette.ink,
  },
  invalid: { borderColor: palette.danger },
}));
