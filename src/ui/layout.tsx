import { Children, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View, type ViewProps } from "react-native";
import { sizes, space } from "@/theme/tokens";

interface SpacedProps extends ViewProps {
  gap?: number;
}

/** Wide enough for the sidebar and for columns. */
export function useWide(): boolean {
  return useWindowDimensions().width >= sizes.wide;
}

/** The smallest phones, where a button may have to do without its icon. */
export function useTight(): boolean {
  return useWindowDimensions().width < sizes.tight;
}

/** How many tiles fit across a page: fewer in a small window, or with large text. */
export function useTileColumns(): number {
  const { width, fontScale } = useWindowDimensions();
  if (width >= sizes.wide) return width >= 1240 ? 4 : 3;
  return fontScale > 1.3 ? 1 : 2;
}

export function Column({ gap = space.md, style, ...rest }: SpacedProps): ReactNode {
  return <View {...rest} style={[{ gap }, style]} />;
}

/** Side by side, and on further lines when they do not fit. */
export function Inline({ gap = space.sm, style, ...rest }: SpacedProps): ReactNode {
  return <View {...rest} style={[styles.inline, { gap }, style]} />;
}

/** Equal cells, as many to a row as `columns` says. */
export function Grid({ columns, children }: { columns: number; children: ReactNode }): ReactNode {
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (cell) => cell && <View style={[styles.cell, { width: `${100 / columns}%` }]}>{cell}</View>,
      )}
    </View>
  );
}

/** Two columns in a wide window, one under the other in a narrow one. */
export function Split({
  left,
  right,
  leftShare = 0.5,
}: {
  left: ReactNode;
  right: ReactNode;
  leftShare?: number;
}): ReactNode {
  const wide = useWide();
  return (
    <View style={wide ? styles.split : styles.stacked}>
      <Column style={wide && { flex: leftShare }}>{left}</Column>
      <Column style={wide && { flex: 1 - leftShare }}>{right}</Column>
    </View>
  );
}

/** Keeps what lies under a dialog or the lock away from the keyboard and from screen readers. */
export function Underneath({ covered, children }: { covered: boolean; children: ReactNode }): ReactNode {
  // If this view were collapsable, each change of `covered` would reparent the native navigator inside it.
  return (
    <View collapsable={false} aria-hidden={covered} {...{ inert: covered }} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inline: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -space.md / 2 },
  cell: { padding: space.md / 2 },
  split: { flexDirection: "row", alignItems: "flex-start", gap: space.xl + space.xs },
  stacked: { gap: space.md },
});
