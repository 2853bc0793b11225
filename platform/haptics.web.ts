// A browser can only buzz, which reads as an error rather than a touch.
const still = () => {};

export const haptics = { light: still, medium: still, success: still };
