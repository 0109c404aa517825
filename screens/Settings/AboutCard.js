import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SnakeAvatar from '../../components/SnakeAvatar';
import packageJson from '../../package.json';
import { SPACING } from '../../theme/metrics';

const MASCOT = { speciesId: null, photoUri: null };

export default function AboutCard() {
  const { t } = useTranslation();

  return (
    <RowGroup>
      <ListRow
        leading={<SnakeAvatar snake={MASCOT} />}
        title={t('settings.about.version', { version: packageJson.version })}
        titleVariant="strong"
        subtitle={t('settings.about.tagline')}
      />
      <View style={styles.notes}>
        <AppText color="textMuted">{t('settings.about.privacy')}</AppText>
        <AppText color="textMuted">{t('settings.about.vet')}</AppText>
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  notes: { gap: SPACING.sm, padding: SPACING.lg },
});
