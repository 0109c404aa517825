import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import HabitatFields from '../../components/HabitatFields';

/** `origin` says where the values came from: guide, blank, template or keeper. */
export default function HabitatStep({
  form,
  name,
  guide,
  origin,
  templateName,
}) {
  const { t } = useTranslation();
  return (
    <>
      <View>
        <AppText role="heading" variant="title" color="accent">
          {t('snake.add.habitatTitle', { name })}
        </AppText>
        <AppText color="textMuted">
          {t(`snake.add.habitatOrigin.${origin}`, {
            species: guide?.commonName,
            templateName,
          })}
        </AppText>
      </View>
      <HabitatFields form={form} guide={guide} />
    </>
  );
}
