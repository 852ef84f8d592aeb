export const imageService = {};
