/** A house around a spark, on a 100 by 100 grid. The app's icon files are drawn from it too. */
export const mark = {
  house: "M50 21 76 44V72a6 6 0 0 1-6 6H30a6 6 0 0 1-6-6V44Z",
  houseStroke: 5.5,
  spark: "M50 37Q53 51 67 54 53 57 50 71 47 57 33 54 47 51 50 37Z",
} as const;
