export const fileService = {};
