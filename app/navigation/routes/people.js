export const peopleRoutes = [];
