import { useController, useFieldArray } from 'react-hook-form';
import { socialRowOf } from '../../../core/profiles/form';
import { shortLink } from '../../../core/profiles/links';
import { MAX_PROFILE } from '../../../core/profiles/schemas';
import {
  describeSocial,
  networkName,
  NETWORKS,
  readSocial,
  WEBSITE,
} from '../../../core/profiles/socials';
import { socialIcon } from '../../constants/socialIcons';
import { t } from '../../utils/i18n';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { View } from '../ui/View';

const CHOICES = [...Object.keys(NETWORKS), WEBSITE];

function SocialRow({ control, index, onRemove }) {
  const { field: network } = useController({ control, name: `socials.${index}.network` });
  const { field, fieldState } = useController({ control, name: `socials.${index}.text` });
  const { ref, value, onChange, onBlur } = field;
  const { social } = readSocial(value, network.value);
  const name = networkName(network.value);

  // Shows a pasted address as the handle that it was read as, under its own network.
  const tidy = () => {
    if (social) {
      const row = socialRowOf(social);
      network.onChange(row.network);
      onChange(row.text);
    }
    onBlur();
  };
  return (
    <View className="flex-row items-start gap-1">
      <TextField
        ref={ref}
        label={name}
        value={value}
        onChangeText={onChange}
        onBlur={tidy}
        error={fieldState.error?.message}
        hint={social && shortLink(describeSocial(social).url)}
        placeholder={t(
          `profile.form.${network.value === WEBSITE ? 'website' : 'handle'}Placeholder`
        )}
        inputMode={network.value === WEBSITE ? 'url' : 'email'}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        className="flex-1"
      />
      <IconButton
        kind="plain"
        icon="x"
        label={t('profile.form.removeSocial', { name })}
        className="mt-6"
        onPress={onRemove}
      />
    </View>
  );
}

export function SocialsField({ control }) {
  const { fields, append, remove } = useFieldArray({ control, name: 'socials' });
  const add = (network) =>
    append({ network, text: '' }, { focusName: `socials.${fields.length}.text` });
  return (
    <View className="gap-3">
      <View>
        <SectionTitle title={t('profile.form.socials')} />
        <Text variant="small" tone="quiet">
          {t('profile.form.socialsHint', { max: MAX_PROFILE.socials })}
        </Text>
      </View>
      {fields.map(({ id }, index) => (
        <SocialRow key={id} control={control} index={index} onRemove={() => remove(index)} />
      ))}
      {fields.length < MAX_PROFILE.socials && (
        <View className="flex-row flex-wrap gap-x-2">
          {CHOICES.map((network) => (
            <Chip
              key={network}
              icon={socialIcon(network)}
              title={networkName(network)}
              label={t('profile.form.addSocial', { name: networkName(network) })}
              onPress={() => add(network)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
