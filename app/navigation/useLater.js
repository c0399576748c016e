import * as code from '../later';

const LOADED = { code };

/** A phone has all of its code from the start. */
export const useLater = () => LOADED;
