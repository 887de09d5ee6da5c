import { memo, type ReactNode, useId } from "react";
import { StyleSheet, View } from "react-native";
import { wash } from "@/theme/tokens";
import { Defs, LinearGradient, RadialGradient, Rect, Stop, Svg } from "./svg";

/** The pastel ground behind every screen. It fills its parent. */
export const Wash = memo(function Wash(): ReactNode {
  // A browser would look a shared id up in a hidden screen, and paint nothing.
  const id = useId().replace(/\W/g, "");
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 200" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={wash.top} />
            <Stop offset="1" stopColor={wash.bottom} />
          </LinearGradient>
          {wash.fields.map((color, index) => (
            <RadialGradient
              key={color}
              id={id + index}
              gradientUnits="userSpaceOnUse"
              cx={index % 2 ? 96 : 10}
              cy={10 + index * 43}
              r={66}
            >
              <Stop offset="0" stopColor={color} stopOpacity={wash.fieldOpacity} />
              <Stop offset="1" stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {["", ...wash.fields.keys()].map((suffix) => (
          <Rect key={suffix} width={100} height={200} fill={`url(#${id}${suffix})`} />
        ))}
      </Svg>
    </View>
  );
});
