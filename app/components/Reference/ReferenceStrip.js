import { useNavigation } from '@react-navigation/native';
import { useReferencePicker, useReferences } from '../../hooks/useReferences';
import { t } from '../../utils/i18n';
import { AddPhotoTile, PhotoTile } from '../Picture/PhotoTile';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { ScrollView, View } from '../ui/View';
import { PickerProblem } from './PickerProblem';
import { referenceLabel, viewReferences } from './ReferenceViewer';

const MAX_SHOWN = 8;

export function ReferenceStrip({ projectId, readOnly }) {
  const navigation = useNavigation();
  const references = useReferences(projectId);
  const picker = useReferencePicker({ projectId });
  if (readOnly && references.length === 0) return null;

  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        {references.length > 0 && (
          <ScrollView horizontal showsHorizontalScrollIndicator={false} className="shrink grow-0">
            <View className="flex-row gap-2">
              {references.slice(0, MAX_SHOWN).map((reference, index) => (
                <PhotoTile
                  key={reference.id}
                  imageKey={reference.storageKey}
                  label={referenceLabel(reference, index)}
                  onPress={() => viewReferences({ references, startAt: index, readOnly })}
                />
              ))}
            </View>
          </ScrollView>
        )}
        {!readOnly && (
          <AddPhotoTile label={t('references.add')} busy={picker.busy} onPress={picker.choose} />
        )}
        <Tap
          label={t('references.title')}
          className={`flex-row items-center justify-center gap-1 ${references.length > 0 ? 'ml-auto' : 'flex-1 pl-1'}`}
          onPress={() => navigation.navigate('References', { projectId })}>
          {references.length === 0 && (
            <View className="flex-1">
              <Text variant="smallStrong">{t('references.title')}</Text>
              <Text variant="small" tone="quiet">
                {t('references.stripHint')}
              </Text>
            </View>
          )}
          {references.length > 0 && (
            <Text variant="smallStrong" tone="quiet">
              {references.length}
            </Text>
          )}
          <Icon name="chevron-right" tone="quiet" />
        </Tap>
      </View>
      <PickerProblem picker={picker} />
    </View>
  );
}
