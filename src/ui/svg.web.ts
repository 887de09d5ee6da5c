// A browser has these elements itself.
export const Defs = "defs";
export const LinearGradient = "linearGradient";
export const Path = "path";
export const RadialGradient = "radialGradient";
export const Rect = "rect";
export const Stop = "stop";
export const Svg = "svg";
