export const accessCases = {
  'POST /push/register': {
    request: () => ({ url: '/push/register', body: { token: 'a-phone', platform: 'ios' } }),
    stranger: 204,
  },
  'POST /push/send': {
    request: ({ task }) => ({ url: '/push/send', body: { taskId: task.id } }),
    stranger: 404,
  },
};
