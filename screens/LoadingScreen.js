import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import SnakeAvatar from '../components/SnakeAvatar';
import { useColors } from '../hooks/useColors';
import { SPACING } from '../theme/metrics';

/** Continues the native launch screen until the collection is loaded. */
export default function LoadingScreen() {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <View style={[styles.screen, { backgroundColor: colors.brand }]}>
      <SnakeAvatar snake={{ speciesId: 'corn-snake' }} size={128} />
      <View style={styles.caption}>
        <AppText variant="title" color="onBrand">
          {t('common.appName')}
        </AppText>
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.onBrandMuted}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  caption: { position: 'absolute', top: '50%', marginTop: 88, gap: SPACING.lg },
});
