import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Card from '../components/Card';
import Icon from '../components/Icon';
import IconBadge from '../components/IconBadge';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import ScrollContent from '../components/ScrollContent';
import SectionTitle from '../components/SectionTitle';
import SnakeAvatar from '../components/SnakeAvatar';
import { useFormatter } from '../hooks/useFormatter';
import { findGuide, formatEnclosureSize } from '../services/guideService';
import { SPACING } from '../theme/metrics';

function Fact({ label, value }) {
  return (
    <View accessible>
      <AppText variant="secondary" color="textMuted">
        {label}
      </AppText>
      <AppText variant="cardTitle">{value}</AppText>
    </View>
  );
}

function FactTile({ icon, iconColor, iconBackground, label, value }) {
  return (
    <Card style={styles.tile}>
      <IconBadge icon={icon} color={iconColor} background={iconBackground} />
      <Fact label={label} value={value} />
    </Card>
  );
}

function ProfileCard({ guide }) {
  const { t, formatGramsRange, formatNumberRange } = useFormatter();
  const lengthRange = formatNumberRange(
    guide.adultLengthCmMin,
    guide.adultLengthCmMax,
  );
  const yearRange = formatNumberRange(
    guide.lifespanYearsMin,
    guide.lifespanYearsMax,
  );

  return (
    <Card style={styles.profile}>
      <SnakeAvatar snake={{ speciesId: guide.id }} size={112} />
      <View style={styles.profileFacts}>
        <Fact
          label={t('guides.adultLength')}
          value={t('guides.lengthRange', { range: lengthRange })}
        />
        <Fact
          label={t('guides.adultWeight')}
          value={formatGramsRange(guide.adultGramsMin, guide.adultGramsMax)}
        />
        <Fact
          label={t('guides.lifespan')}
          value={t('guides.yearRange', { range: yearRange })}
        />
      </View>
    </Card>
  );
}

function HabitatTiles({ guide }) {
  const { t, formatTemperatureRange, formatPercentRange } = useFormatter();

  return (
    <View style={styles.tiles}>
      <FactTile
        icon="sunny"
        iconColor="warnText"
        iconBackground="warnBackground"
        label={t('guides.warmSide')}
        value={formatTemperatureRange(guide.warmMinC, guide.warmMaxC)}
      />
      <FactTile
        icon="leaf"
        iconColor="okText"
        iconBackground="okBackground"
        label={t('guides.coolSide')}
        value={formatTemperatureRange(guide.coolMinC, guide.coolMaxC)}
      />
      <FactTile
        icon="water"
        iconColor="infoText"
        iconBackground="infoBackground"
        label={t('guides.humidity')}
        value={formatPercentRange(guide.humidityMin, guide.humidityMax)}
      />
      <FactTile
        icon="cube"
        label={t('guides.enclosure')}
        value={formatEnclosureSize(guide)}
      />
    </View>
  );
}

function FeedingCard({ guide }) {
  const { t, formatPercentRange } = useFormatter();
  const preyRange = formatPercentRange(
    guide.preyRatioMin * 100,
    guide.preyRatioMax * 100,
  );

  return (
    <Card>
      <View style={styles.tiles}>
        <View style={styles.column}>
          <Fact
            label={t('guides.young')}
            value={t('guides.interval', {
              count: guide.juvenileFeedIntervalDays,
            })}
          />
        </View>
        <View style={styles.column}>
          <Fact
            label={t('guides.adult')}
            value={t('guides.interval', { count: guide.adultFeedIntervalDays })}
          />
        </View>
      </View>
      <AppText color="textMuted">
        {t('guides.preySize', { range: preyRange })}
      </AppText>
    </Card>
  );
}

function CareNotesCard({ guide }) {
  return (
    <Card>
      {guide.notes.split('\n').map(note => (
        <View key={note} style={styles.note}>
          <Icon name="checkmark-circle-outline" color="accent" />
          <AppText style={styles.noteText}>{note}</AppText>
        </View>
      ))}
    </Card>
  );
}

export default function GuideScreen({ navigation, route }) {
  const { t } = useFormatter();
  const guide = findGuide(route.params.speciesId);

  return (
    <Screen
      header={
        <ScreenHeader
          title={guide.commonName}
          subtitle={guide.scientificName}
          onBack={navigation.goBack}
        />
      }
    >
      <ScrollContent>
        <ProfileCard guide={guide} />
        <SectionTitle>{t('guides.habitat')}</SectionTitle>
        <HabitatTiles guide={guide} />
        <SectionTitle>{t('guides.feeding')}</SectionTitle>
        <FeedingCard guide={guide} />
        <SectionTitle>{t('guides.careNotes')}</SectionTitle>
        <CareNotesCard guide={guide} />
        <AppText
          variant="secondary"
          color="textMuted"
          style={styles.disclaimer}
        >
          {t('guides.disclaimer')}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  profile: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: SPACING.lg,
  },
  profileFacts: { flexShrink: 1, gap: SPACING.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: { flexGrow: 1, flexBasis: '40%', gap: SPACING.sm },
  column: { flex: 1 },
  note: { flexDirection: 'row', gap: SPACING.md },
  noteText: { flex: 1 },
  disclaimer: { paddingHorizontal: SPACING.lg, textAlign: 'center' },
});
