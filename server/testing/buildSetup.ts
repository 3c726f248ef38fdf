// Tests run the command as it ships, which also starts several times faster than its source.
export { buildCli as setup } from "../../scripts/build/cli";
