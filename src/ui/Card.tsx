import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { colors, radius, shadows, space } from "@/theme/tokens";
import { useDeferredItems } from "./useDeferredItems";

/** About as many rows as fit under a screen's header on a phone. */
const INITIAL_ROW_COUNT = 6;

const styles = StyleSheet.create({
  surface: {
    backgroundColor: colors.card,
    borderColor: colors.rim,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: shadows.card,
  },
  padded: { padding: space.lg, gap: space.md },
  list: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  divider: { height: 1, backgroundColor: colors.hairline },
});

export const cardSurface = styles.surface;

export function Card({ style, ...rest }: ViewProps): ReactNode {
  return <View {...rest} style={[styles.surface, styles.padded, style]} />;
}

export function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

/** Its children, with a hairline between each two. */
export function Divided({ children, ...rest }: ViewProps): ReactNode {
  const rows = useDeferredItems(Children.toArray(children).filter(isValidElement), INITIAL_ROW_COUNT);
  return (
    <View {...rest}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** A card of rows. */
export function List(props: Omit<ViewProps, "style">): ReactNode {
  return <Divided {...props} style={[styles.surface, styles.list]} />;
}
