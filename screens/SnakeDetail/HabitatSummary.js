import Card from '../../components/Card';
import { HABITAT_PARAMETERS } from '../../services/habitatService';
import HabitatGauge from './HabitatGauge';
import HabitatTrend from './HabitatTrend';

export default function HabitatSummary({ history }) {
  if (history.habitat === null) {
    return null;
  }
  return (
    <>
      <Card>
        {HABITAT_PARAMETERS.map(parameter => (
          <HabitatGauge
            key={parameter.name}
            parameter={parameter}
            history={history}
          />
        ))}
      </Card>
      <HabitatTrend history={history} />
    </>
  );
}
