import { createInstance } from 'i18next';

const translator = createInstance();
translator.init({ lng: 'en', resources: {}, interpolation: { escapeValue: false } });

/** Registers the texts of one subject, so that the app and the server word a problem alike. */
export function defineMessages(subject, english) {
  translator.addResourceBundle('en', subject, english);
  return translator.getFixedT(null, subject);
}
