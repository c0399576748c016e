export const syncRoutes = [{ name: 'NotSaved', path: 'not-saved' }];
