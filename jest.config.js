const untranspiledPackages =
  "react-native|@react-native|expo|@expo|@sentry/react-native|standard-navigation|uuid|p-limit|yocto-queue";

export default {
  testTimeout: 60_000,
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/{src,test}/**/*.native.test.tsx"],
    transformIgnorePatterns: [`/node_modules/(?!(${untranspiledPackages}))`],
  })),
};
