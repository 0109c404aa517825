import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconBadge from '../../components/IconBadge';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import ScrollContent from '../../components/ScrollContent';
import SnakeIllustration from '../../components/SnakeIllustration';
import { MAX_FILE_MEGABYTES } from '../../services/csv/csvFile';
import { selectLoadStatus } from '../../store/selectors';
import StepFrame from './StepFrame';

const SOURCE_ICONS = { sheet: 'grid-outline', export: 'share-outline' };

function Refusal({ title, message, footer }) {
  const badge = (
    <IconBadge
      icon="alert-circle"
      size={88}
      color="criticalText"
      background="criticalBackground"
    />
  );
  return (
    <StepFrame announcement={`${title}. ${message}`} footer={footer}>
      <ScrollContent>
        <EmptyState illustration={badge} title={title} message={message} />
      </ScrollContent>
    </StepFrame>
  );
}

export default function IntroStep({ step: { error }, onNext }) {
  const { t } = useTranslation();
  const isDamaged = useSelector(selectLoadStatus) === 'damaged';

  if (isDamaged) {
    return (
      <Refusal
        title={t('csv.damaged.title')}
        message={t('csv.damaged.message')}
      />
    );
  }
  if (error) {
    return (
      <Refusal
        title={t('csv.fileErrors.title')}
        message={t(error.key, error.params)}
        footer={
          <Button label={t('csv.intro.chooseAnother')} onPress={onNext} />
        }
      />
    );
  }

  return (
    <StepFrame
      announcement={t('csv.intro.title')}
      footer={<Button label={t('csv.intro.choose')} onPress={onNext} />}
    >
      <ScrollContent>
        <EmptyState
          illustration={<SnakeIllustration speciesId="milk-snake" />}
          title={t('csv.intro.title')}
          message={t('csv.intro.message')}
        />
        <RowGroup>
          {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
            <ListRow
              key={source}
              icon={icon}
              title={t(`csv.intro.${source}.title`)}
              subtitle={t(`csv.intro.${source}.message`)}
            />
          ))}
        </RowGroup>
        <AppText variant="secondary" color="textMuted">
          {t('csv.intro.limit', { limit: MAX_FILE_MEGABYTES })}
        </AppText>
      </ScrollContent>
    </StepFrame>
  );
}
