import { useController, useWatch } from 'react-hook-form';
import { MAX_PROFILE } from '../../../core/profiles/schemas';
import { useUsernameCheck } from '../../hooks/useUsernameCheck';
import { t } from '../../utils/i18n';
import { FormText } from '../ui/TextField';
import { AvatarField } from './AvatarField';
import { ShowcaseField } from './ShowcaseField';
import { SocialsField } from './SocialsField';

function UsernameField({ control, current }) {
  const { field, fieldState } = useController({ control, name: 'username' });
  const { hint, problem } = useUsernameCheck(field.value, current);
  return (
    <FormText
      control={control}
      name="username"
      label={t('profile.form.username')}
      hint={hint}
      error={fieldState.error?.message ?? problem}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}

function BioField({ control }) {
  const { length } = useWatch({ control, name: 'bio' });
  return (
    <FormText
      multiline
      control={control}
      name="bio"
      label={t('profile.form.bio')}
      placeholder={t('profile.form.bioPlaceholder')}
      hint={t('profile.form.bioCount', { length, max: MAX_PROFILE.bio })}
    />
  );
}

export function ProfileFields({ control, user }) {
  return (
    <>
      <AvatarField control={control} userId={user.id} />
      <FormText
        control={control}
        name="displayName"
        label={t('profile.form.displayName')}
        autoCapitalize="words"
      />
      <UsernameField control={control} current={user.username} />
      <BioField control={control} />
      <SocialsField control={control} />
      <ShowcaseField control={control} />
    </>
  );
}
