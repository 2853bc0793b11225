/** A permission that the user has not been asked for yet. Set `answer` to 'denied' to refuse it. */
export function createPermission() {
  const permission = {
    answer: 'granted',
    status: 'undetermined',
    get: async () => ({
      status: permission.status,
      granted: permission.status === 'granted',
      canAskAgain: permission.status !== 'denied',
      expires: 'never',
    }),
    request() {
      if (permission.status === 'undetermined') permission.status = permission.answer;
      return permission.get();
    },
  };
  beforeEach(() => void Object.assign(permission, { answer: 'granted', status: 'undetermined' }));
  return permission;
}
