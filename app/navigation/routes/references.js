export const referenceRoutes = [{ name: 'References', path: 'references' }];
