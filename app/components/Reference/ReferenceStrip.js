export const ReferenceStrip = () => null;
