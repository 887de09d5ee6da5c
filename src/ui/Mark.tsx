import type { ReactNode } from "react";
import { View } from "react-native";
import { mark } from "@/theme/mark";
import { colors } from "@/theme/tokens";
import { Path, Rect, Svg } from "./svg";

export function Mark({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={26} fill={colors.action} />
        <Path
          d={mark.house}
          fill="none"
          stroke={colors.markHouse}
          strokeWidth={mark.houseStroke}
          strokeLinejoin="round"
        />
        <Path d={mark.spark} fill={colors.markSpark} />
      </Svg>
    </View>
  );
}
