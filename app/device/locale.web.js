// expo-localization would also format numbers in each of the user's languages.
export const locale = navigator.language;
