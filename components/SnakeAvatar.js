import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useDeviceServices } from '../context/DeviceServicesContext';
import { useColors } from '../hooks/useColors';
import SnakeGlyph from './SnakeGlyph';

/**
 * Shows `pickedPhotoUri`, else the stored photo of `snake`, else the glyph of
 * its species. A photo that fails to load also gives the glyph.
 */
export default function SnakeAvatar({ snake, pickedPhotoUri, size = 44 }) {
  const colors = useColors();
  const { photoStore } = useDeviceServices();
  const [failedUri, setFailedUri] = useState(null);
  const uri =
    pickedPhotoUri ??
    (snake.photoUri ? photoStore.getPhotoUri(snake.photoUri) : null);
  const disc = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: colors.avatarBackground,
  };

  return (
    <View aria-hidden style={[styles.avatar, disc]}>
      {uri && uri !== failedUri ? (
        <Image
          testID="snake-photo"
          source={{ uri }}
          onError={() => setFailedUri(uri)}
          style={styles.photo}
        />
      ) : (
        <SnakeGlyph speciesId={snake.speciesId} size={size * 0.9} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  photo: { width: '100%', height: '100%' },
});
