import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import JobPhoto from '@/components/job/JobPhoto';
import PhotoViewer from './PhotoViewer';

const THUMBNAIL = { width: 96, height: 96, borderRadius: 12 };

export default function PhotoStrip({ photos }) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState(null);

  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ gap: 8, paddingHorizontal: 16 }}
      >
        {photos.map((photo, index) => (
          <Pressable
            key={photo.id}
            role="button"
            aria-label={t('jobs:detail.photo', { number: index + 1, total: photos.length })}
            onPress={() => setOpened(index)}
            className="active:opacity-70"
          >
            <JobPhoto photo={photo} style={THUMBNAIL} />
          </Pressable>
        ))}
      </ScrollView>
      {opened !== null && (
        <PhotoViewer photos={photos} firstIndex={opened} onClose={() => setOpened(null)} />
      )}
    </View>
  );
}
