import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Card from '../components/Card';
import Icon from '../components/Icon';
import IconBadge from '../components/IconBadge';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import ScrollContent from '../components/ScrollContent';
import SectionTitle from '../components/SectionTitle';
import SnakeAvatar from '../components/SnakeAvatar';
import { useFormatter } from '../hooks/useFormatter';
import { findGuide, formatEnclosureSize } from '../services/guideService';
import { TONES } from '../theme/colors';
import { SPACING } from '../theme/metrics';

function Fact({ label, value, style }) {
  return (
    <View accessible style={style}>
      <AppText variant="secondary" color="textMuted">
        {label}
      </AppText>
      <AppText variant="cardTitle">{value}</AppText>
    </View>
  );
}

/** `tone` is a key of TONES and only colors the icon. */
function FactRow({ icon, tone, label, value }) {
  const { text, background } = TONES[tone];

  return (
    <View accessible style={styles.factRow}>
      <IconBadge icon={icon} color={text} background={background} />
      <View style={styles.factRowText}>
        <AppText variant="row">{label}</AppText>
        <AppText variant="strong">{value}</AppText>
      </View>
    </View>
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
      <View style={styles.portrait}>
        <SnakeAvatar snake={{ speciesId: guide.id }} size={96} />
        <AppText variant="secondary" color="textMuted" style={styles.centered}>
          {guide.scientificName}
        </AppText>
      </View>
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

function HabitatCard({ guide }) {
  const { t, formatTemperatureRange, formatPercentRange } = useFormatter();

  return (
    <RowGroup>
      <FactRow
        icon="sunny"
        tone="warn"
        label={t('guides.warmSide')}
        value={formatTemperatureRange(guide.warmMinC, guide.warmMaxC)}
      />
      <FactRow
        icon="leaf"
        tone="ok"
        label={t('guides.coolSide')}
        value={formatTemperatureRange(guide.coolMinC, guide.coolMaxC)}
      />
      <FactRow
        icon="water"
        tone="info"
        label={t('guides.humidity')}
        value={formatPercentRange(guide.humidityMin, guide.humidityMax)}
      />
      <FactRow
        icon="cube"
        tone="neutral"
        label={t('guides.enclosure')}
        value={formatEnclosureSize(guide)}
      />
    </RowGroup>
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
      <View style={styles.row}>
        <Fact
          label={t('guides.young')}
          value={t('guides.interval', {
            count: guide.juvenileFeedIntervalDays,
          })}
          style={styles.fill}
        />
        <Fact
          label={t('guides.adult')}
          value={t('guides.interval', { count: guide.adultFeedIntervalDays })}
          style={styles.fill}
        />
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
        <View key={note} style={styles.row}>
          <Icon name="checkmark-circle-outline" color="accent" />
          <AppText style={styles.fill}>{note}</AppText>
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
          onBack={() => navigation.goBack()}
        />
      }
    >
      <ScrollContent>
        <ProfileCard guide={guide} />
        <SectionTitle>{t('guides.habitat')}</SectionTitle>
        <HabitatCard guide={guide} />
        <SectionTitle>{t('guides.feeding')}</SectionTitle>
        <FeedingCard guide={guide} />
        <SectionTitle>{t('guides.careNotes')}</SectionTitle>
        <CareNotesCard guide={guide} />
        <AppText variant="secondary" color="textMuted" style={styles.centered}>
          {t('guides.disclaimer')}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  profile: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
  portrait: {
    flexGrow: 1,
    flexBasis: 104,
    alignItems: 'center',
    gap: SPACING.sm,
  },
  profileFacts: { flexGrow: 1, gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.md },
  factRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  factRowText: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  fill: { flex: 1 },
  centered: { textAlign: 'center' },
});
