// Ids and picture keys are unique across a whole server, so a record that is restored for someone
// else needs new ones. The new name keeps most of the old, its "lineage". That is how a second
// restore, on any device, knows the copy without a table of what became what.

/** An event plan is named after its event, and an achievement by its code, for everyone. */
export const NAMED_ALIKE = ['eventPlan', 'achievement'];

/** The first and last groups of a UUID: 80 random bits. */
export const lineageOf = (id) => `${id.slice(0, 8)}${id.slice(24)}`;

/** An id of the same lineage, with the middle groups of `tagId`, another UUID. */
export const copyOfId = (id, tagId) => `${id.slice(0, 9)}${tagId.slice(9, 24)}${id.slice(24)}`;

const MAX_STEM = 50;
export const lineageOfPicture = (key) => key.replace(/--[\da-f]{12}$/, '').slice(0, MAX_STEM);
export const copyOfPictureKey = (key, tagId) => `${lineageOfPicture(key)}--${tagId.slice(24)}`;
