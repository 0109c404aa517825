import Card from '../components/Card';
import ListRow from '../components/ListRow';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import ScrollContent from '../components/ScrollContent';
import SnakeAvatar from '../components/SnakeAvatar';
import { useFormatter } from '../hooks/useFormatter';
import { GUIDES } from '../services/guideService';
import { joinDetails } from '../utils/joinDetails';
import { compareNames } from '../utils/text';

const SORTED_GUIDES = [...GUIDES].sort((first, second) =>
  compareNames(first.commonName, second.commonName),
);

export default function GuidesScreen({ navigation }) {
  const { t, formatTemperatureRange, formatPercentRange } = useFormatter();

  return (
    <Screen
      isTab
      header={
        <ScreenHeader
          title={t('guides.title')}
          subtitle={t('guides.subtitle', { count: GUIDES.length })}
        />
      }
    >
      <ScrollContent>
        {SORTED_GUIDES.map(guide => (
          <Card key={guide.id} isPadded={false}>
            <ListRow
              leading={
                <SnakeAvatar snake={{ speciesId: guide.id }} size={56} />
              }
              title={guide.commonName}
              titleVariant="cardTitle"
              subtitle={joinDetails(
                formatTemperatureRange(guide.warmMinC, guide.warmMaxC),
                formatPercentRange(guide.humidityMin, guide.humidityMax),
                t('guides.listInterval', { count: guide.feedIntervalDays }),
              )}
              hasChevron
              onPress={() =>
                navigation.navigate('Guide', { speciesId: guide.id })
              }
            />
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}
