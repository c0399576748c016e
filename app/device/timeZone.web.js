// A browser follows the system's time zone by itself.

export const datesAreStale = () => false;

export const restartDates = async () => window.location.reload();
