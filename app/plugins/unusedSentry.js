/**
 * The parts of Sentry that a crash report never needs, as Sentry's own files name them. Metro keeps
 * whatever a package exports, so they are swapped for a stand-in. Jest swaps them too, which shows
 * that reports still go.
 */
exports.UNUSED_SENTRY = [
  "^@sentry-internal/feedback$",
  "^\\./feedback/Feedback",
  "^\\./tracing/(anthropic-ai|google-genai|langchain|langgraph|openai|vercel-ai)/",
  "^\\./integrations/mcp-server/",
  "^\\./profiling/(index|integration)\\.js$",
  "^\\./reactrouter",
].join("|");

exports.SENTRY_STAND_IN = require.resolve("./sentryStandIn.ts");
