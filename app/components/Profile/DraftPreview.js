import { useWatch } from 'react-hook-form';
import { draftProfileOf } from '../../../core/profiles/form';
import { useShowcase } from '../../hooks/useShowcase';
import { t } from '../../utils/i18n';
import { Notice } from '../ui/Notice';
import { ProfileView } from './ProfileView';

export function DraftPreview({ control, userId }) {
  const values = useWatch({ control });
  const showcase = useShowcase(values.showcaseProjectIds);
  return (
    <>
      <Notice icon="eye" text={t('profile.form.previewNote')} />
      <ProfileView profile={{ ...draftProfileOf(values), id: userId, showcase }} />
    </>
  );
}
