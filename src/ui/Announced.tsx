import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, View, type ViewProps } from "react-native";

interface Props extends ViewProps {
  /** What a phone's screen reader says. A browser's reads the children. */
  message: string;
  urgent?: boolean;
}

/** A status that screen readers speak when it appears or changes. */
export function Announced({ message, urgent, ...rest }: Props): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return <View role={urgent ? "alert" : "status"} {...rest} />;
}
