import { isAndroid } from "./phone/system";

// Not `test.skip`: the other platform's run covers these, so nothing is left out.
export const onAndroid = isAndroid ? test : () => {};
export const onIos = isAndroid ? () => {} : test;
