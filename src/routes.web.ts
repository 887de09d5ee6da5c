// Each page is a chunk of its own, so that sign-in loads little. Metro's development server cannot do that.
export const routes = __DEV__
  ? require.context("./app", true, /\.tsx$/)
  : require.context("./app", true, /\.tsx$/, "lazy");
