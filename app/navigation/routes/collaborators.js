export const collaboratorRoutes = [];
