export const accessCases = {
  'GET /': { public: true },
  'GET /app': { public: true },
  'GET /app/*': { public: true, request: () => ({ url: '/app/projects' }) },
  'GET /*': { public: true, request: () => ({ url: '/favicon.ico' }) },
};
