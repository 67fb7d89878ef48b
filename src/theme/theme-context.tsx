import { createContext, use, type ReactNode } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { darkColors, lightColors, type Colors } from "./colors";

const ColorsContext = createContext(lightColors);

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const colors = useColorScheme() === "dark" ? darkColors : lightColors;
  return <ColorsContext value={colors}>{children}</ColorsContext>;
}

export function useColors(): Colors {
  return use(ColorsContext);
}

/** Makes a hook for a style sheet that depends on the colours. Each scheme's is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets = new Map<Colors, Styles>();
  return function useStyles() {
    const colors = useColors();
    const sheet = sheets.get(colors) ?? StyleSheet.create(build(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
}
