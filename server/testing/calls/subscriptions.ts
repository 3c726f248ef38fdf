export const subscriptions = () => ({ inputs: {} });
