import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { usePhotoSource } from '@/hooks/usePhotoSource';
import { useConnection } from '@/stores/connection';
import { colors } from '@/styles/theme';

function Picture({ path, resizeMode }) {
  const { data: source, isError } = usePhotoSource(path);
  const offline = useConnection((connection) => connection.offline);
  // A photo that failed without signal gets another try when the signal is back.
  const [failed, setFailed] = useState(null);
  if (isError || failed?.offline === offline) return <ImageOff size={24} color={colors.outline} />;
  if (!source) return null;
  return (
    <Image
      aria-hidden
      source={source}
      resizeMode={resizeMode}
      style={StyleSheet.absoluteFill}
      onError={() => setFailed({ offline })}
    />
  );
}

/** A customer's photo: its thumbnail, or the `full` picture. `style` gives it its size. */
export default function JobPhoto({ photo, full = false, label, style, resizeMode = 'cover' }) {
  const path = full ? photo.url : photo.thumbUrl;
  return (
    <View
      accessible={Boolean(label)}
      role={label ? 'img' : undefined}
      aria-label={label}
      className={`items-center justify-center overflow-hidden ${full ? '' : 'bg-soft'}`}
      style={style}
    >
      <Picture key={path} path={path} resizeMode={resizeMode} />
    </View>
  );
}
