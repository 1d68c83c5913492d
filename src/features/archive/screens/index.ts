export const archiveScreens = {};
