import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useDeviceServices } from '../context/DeviceServicesContext';
import Disc from './Disc';
import SnakeGlyph from './SnakeGlyph';

/**
 * Shows `pickedPhotoUri`, else the stored photo of `snake`, else the glyph of
 * its species. A photo that fails to load also gives the glyph.
 */
export default function SnakeAvatar({ snake, pickedPhotoUri, size = 44 }) {
  const { photoStore } = useDeviceServices();
  const [failedUri, setFailedUri] = useState(null);
  const uri =
    pickedPhotoUri ??
    (snake.photoUri ? photoStore.getPhotoUri(snake.photoUri) : null);

  return (
    <Disc aria-hidden size={size} background="avatarBackground">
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
    </Disc>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', height: '100%' },
});
