export const operations = () => ({ inputs: {} });
