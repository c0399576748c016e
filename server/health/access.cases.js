export const accessCases = { 'GET /health': { public: true } };
