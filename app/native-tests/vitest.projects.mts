/** Jest runs the `.test.tsx` files beside these. */
export default [
  {
    test: {
      name: "native-builds",
      include: ["app/native-tests/builds/*.test.ts"],
      // A cold export takes about a minute for each platform on an idle computer.
      testTimeout: 900_000,
      hookTimeout: 900_000,
    },
  },
  {
    test: {
      name: "web-twins",
      include: ["app/native-tests/browser/*.test.ts"],
      testTimeout: 120_000,
      hookTimeout: 120_000,
    },
  },
];
