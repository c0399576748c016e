import { t } from '../../utils/i18n';

/** A member has no `person` across a block, or before their name has been seen. */
export const nameOf = (person) => person?.displayName ?? t('collaborators.someone');
