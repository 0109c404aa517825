import { useNavigation } from '@react-navigation/native';
import Notice from '../../components/Notice';
import { useFormatter } from '../../hooks/useFormatter';
import { describeRecommendation } from '../../services/adviceText';
import { findOpenShed } from '../../services/shedService';

const NEW_READING = { tab: 'readings', route: 'LogReading' };
const NEW_WEIGHT = { tab: 'weights', route: 'LogWeight' };
const NEW_FEEDING = { tab: 'feedings', route: 'LogFeeding' };

/** The tab, and the form if any, where the keeper acts on each recommendation. */
const REMEDIES = {
  dangerousHeat: NEW_READING,
  warmLow: NEW_READING,
  warmHigh: NEW_READING,
  coolLow: NEW_READING,
  coolHigh: NEW_READING,
  humidityLow: NEW_READING,
  humidityHigh: NEW_READING,
  noReadings: NEW_READING,
  staleReadings: NEW_READING,
  noHabitat: { tab: 'readings', route: 'EditHabitat' },
  weightLoss: NEW_WEIGHT,
  longTermWeightLoss: NEW_WEIGHT,
  feedingOverdue: NEW_FEEDING,
  repeatedRefusals: NEW_FEEDING,
  regurgitation: { tab: 'feedings' },
  feedingPaused: { tab: 'feedings' },
  problemShed: { tab: 'sheds' },
  shedInProgress: {
    tab: 'sheds',
    route: 'LogShed',
    getParams: history => ({
      recordId: findOpenShed(history.sheds).id,
      isFinishing: true,
    }),
  },
};

export default function AdviceList({
  summary: { history, recommendations },
  onSelectTab,
  onRevealTabs,
}) {
  const formatter = useFormatter();
  const navigation = useNavigation();

  function openRemedy(code) {
    const { tab, route, getParams } = REMEDIES[code];
    onSelectTab(tab);
    if (route) {
      navigation.navigate(route, {
        snakeId: history.snake.id,
        ...getParams?.(history),
      });
    } else {
      onRevealTabs();
    }
  }

  return recommendations.map((recommendation, index) => {
    const { code, severity } = recommendation;
    const { message, fix } = describeRecommendation(recommendation, formatter);
    return (
      <Notice
        key={`${code}:${index}`}
        tone={severity}
        title={message}
        message={fix}
        onPress={() => openRemedy(code)}
      />
    );
  });
}
