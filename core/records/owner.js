/** A guest's projects have no owner. */
export const ownsProject = ({ ownerId }, userId) => !ownerId || ownerId === userId;
