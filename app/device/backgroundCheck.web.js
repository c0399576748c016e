// A closed tab runs nothing, so it catches up when it is next opened.
export async function setBackgroundCheck() {}
