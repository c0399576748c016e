import { useState } from 'react';
import { Keyboard } from 'react-native';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { t } from '../../utils/i18n';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { View } from '../ui/View';
import { AddPhotoTile, PhotoTile } from './PhotoTile';
import { PhotoViewer } from './PhotoViewer';

/** A form's photos. `value` is an array of image keys. With `max` 1, a new photo replaces the old. */
export function PhotoField({ label, value, onChange, max, error, disabled }) {
  const [viewedKey, setViewedKey] = useState(null);
  const kept = max === 1 ? [] : value;
  const picker = usePhotoPicker({
    limit: max - kept.length,
    onPicked: (photos) => onChange([...kept, ...photos.map(({ key }) => key)]),
  });

  function view(key) {
    Keyboard.dismiss();
    setViewedKey(key);
  }

  function removeViewed() {
    onChange(value.filter((key) => key !== viewedKey));
    setViewedKey(null);
  }

  const isFull = kept.length >= max;
  return (
    <Field label={label} error={picker.error ?? error} hint={isFull && t('pictures.room', { max })}>
      <View className="flex-row flex-wrap gap-2">
        {value.map((key, index) => (
          <PhotoTile
            key={key}
            imageKey={key}
            label={t('pictures.one', { label, number: index + 1 })}
            disabled={picker.busy}
            onPress={() => view(key)}
          />
        ))}
        {!isFull && !disabled && (
          <AddPhotoTile
            label={t('pictures.addTo', { label })}
            busy={picker.busy}
            onPress={picker.choose}
          />
        )}
      </View>
      {value.includes(viewedKey) && (
        <PhotoViewer
          label={label}
          imageKeys={value}
          index={value.indexOf(viewedKey)}
          onMove={(index) => setViewedKey(value[index])}
          onClose={() => setViewedKey(null)}>
          {!disabled && (
            <Button
              kind="danger"
              icon="trash-2"
              title={t('pictures.remove')}
              onPress={removeViewed}
            />
          )}
        </PhotoViewer>
      )}
    </Field>
  );
}
