import { StoredImage } from '../Picture/StoredImage';

const BANNER = { height: 96, borderRadius: 16, marginBottom: 12 };

export const Cover = ({ project }) =>
  project.coverKey && <StoredImage imageKey={project.coverKey} thumb style={BANNER} />;
