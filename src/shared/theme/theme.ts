import { LIGHT, type Palette } from "@/src/shared/theme/palettes";
import { createContext, useContext } from "react";
import { StyleSheet, type TextStyle, type ViewStyle } from "react-native";

export const SPACE = { xs: 4, s: 8, m: 16, l: 24, xl: 32, xxl: 48 };
export const RADIUS = { field: 10, card: 16, slab: 32, capsule: 24 };
/** The smallest side of anything that can be tapped. */
export const TOUCH = 44;
/** Keeps lines readable on a tablet. */
export const COLUMN = { width: "100%", maxWidth: 640, alignSelf: "center" } as const;

export const PaletteContext = createContext(LIGHT);

export const usePalette = () => useContext(PaletteContext);

/** Makes a hook that gives a style sheet in the current palette. Each sheet is built once, at first use. */
export function themed<const Styles extends Record<string, TextStyle | ViewStyle>>(
  describe: (palette: Palette) => Styles,
) {
  const sheets = new Map<Palette, Styles>();
  const sheetFor = (palette: Palette) => {
    const sheet = sheets.get(palette) ?? StyleSheet.create(describe(palette));
    sheets.set(palette, sheet);
    return sheet;
  };
  return function useStyles() {
    return sheetFor(usePalette());
  };
}
