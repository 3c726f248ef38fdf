/** Stands in for Sentry's feedback form, which the app never shows. Sentry calls this as it loads. */
export const buildFeedbackIntegration = () => undefined;
