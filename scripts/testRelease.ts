// The slow checks: packaging and the native exports, and the tours of every screen in every look.
import { playwright, runSuites, vitest } from "./suites";

await runSuites({ builds: vitest("release"), tours: playwright("tours") });
