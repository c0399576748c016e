export const ProjectsScreen = () => null;
