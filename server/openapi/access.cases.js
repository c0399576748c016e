export const accessCases = { 'GET /openapi.json': { public: true } };
