/** A browser cannot set the brightness. A white screen is as bright as it gets. */
export const raiseBrightness = async () => async () => {};
