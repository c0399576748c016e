import { useController, useWatch } from 'react-hook-form';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { t } from '../../utils/i18n';
import { Avatar } from '../People/Avatar';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { View } from '../ui/View';

export function AvatarField({ control, userId }) {
  const { field } = useController({ control, name: 'avatarKey' });
  const [displayName, username] = useWatch({ control, name: ['displayName', 'username'] });
  const picker = usePhotoPicker({ limit: 1, onPicked: ([{ key }]) => field.onChange(key) });
  const title = t(field.value ? 'profile.form.changePicture' : 'profile.form.addPicture');
  return (
    <Field error={picker.error}>
      <View className="flex-row items-center gap-4">
        <Avatar person={{ id: userId, displayName, username, avatarKey: field.value }} size={96} />
        <View className="flex-1">
          <Button
            small
            kind="outline"
            icon="camera"
            title={title}
            busy={picker.busy}
            onPress={picker.choose}
          />
          {Boolean(field.value) && (
            <Button
              small
              kind="plain"
              title={t('profile.form.removePicture')}
              onPress={() => field.onChange(null)}
            />
          )}
        </View>
      </View>
    </Field>
  );
}
