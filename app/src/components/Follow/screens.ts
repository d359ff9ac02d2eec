export const followScreens = {};
