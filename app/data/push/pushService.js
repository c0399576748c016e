// A PushService has `register(token)` and `notifyCollaborators(taskId, more?)`, where `more` counts
// the other tasks that changed with this one.

export const createServerPush = (http, platform) => ({
  register: (token) => http.post('/push/register', { token, platform }),
  notifyCollaborators: (taskId, more = 0) => http.post('/push/send', { taskId, more }),
});

/** The local version, which only records its calls. */
export function createMemoryPush() {
  const tokens = [];
  const sent = [];
  return {
    tokens,
    sent,
    register: async (token) => void tokens.push(token),
    notifyCollaborators: async (taskId, more = 0) => void sent.push({ taskId, more }),
  };
}
