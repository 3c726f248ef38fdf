export const staffScreens = {};
