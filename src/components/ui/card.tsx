import { Children, Fragment, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

/** A bordered surface without padding. */
export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[styles.card, style]} />;
}

/** A card with a divider between its children. */
export function DividedCard({ children, ...viewProps }: ViewProps): ReactNode {
  return (
    <Card {...viewProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create(({ colors, radii }) => ({
  card: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    overflow: "hidden",
  },
  divider: { height: 1, backgroundColor: colors.border },
}));
