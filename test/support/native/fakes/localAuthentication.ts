/** Whether the phone has a lock, whether its holder passes it, and how often they were asked. */
export const screenLock = { enrolled: true, passes: true, prompts: 0 };
beforeEach(() => void Object.assign(screenLock, { enrolled: true, passes: true, prompts: 0 }));

export const SecurityLevel = { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 };

export const getEnrolledLevelAsync = async () =>
  screenLock.enrolled ? SecurityLevel.BIOMETRIC_STRONG : SecurityLevel.NONE;

export async function authenticateAsync() {
  if (!screenLock.enrolled) return { success: false, error: 'not_enrolled' };
  screenLock.prompts += 1;
  return screenLock.passes ? { success: true } : { success: false, error: 'user_cancel' };
}
