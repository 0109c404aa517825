import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import AppText from '../components/AppText';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Notice from '../components/Notice';
import ProgressBar from '../components/ProgressBar';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import ScrollContent from '../components/ScrollContent';
import SnakeIllustration from '../components/SnakeIllustration';
import { useBackup } from '../hooks/useBackup';

/** The error boundary's fallback. It has no navigation and no toasts. */
export default function RecoveryScreen({ error, resetErrorBoundary }) {
  const { t } = useTranslation();
  const [outcome, setOutcome] = useState(null);
  const { startBackup, hasSnakes, isBackingUp, progress } = useBackup({
    onOutcome: showOutcome,
  });

  function showOutcome(backupOutcome) {
    setOutcome(backupOutcome);
    AccessibilityInfo.announceForAccessibility(backupOutcome.message);
  }

  function clearOutcomeAndBackUp() {
    setOutcome(null);
    startBackup();
  }

  const footer = (
    <>
      {isBackingUp && (
        <ProgressBar label={t('backup.save.progress')} progress={progress} />
      )}
      {outcome && <Notice tone={outcome.tone} title={outcome.message} />}
      <Button
        label={t('common.tryAgain')}
        isDisabled={isBackingUp}
        onPress={() => resetErrorBoundary()}
      />
      {hasSnakes && (
        <Button
          variant="secondary"
          icon="save-outline"
          label={t('backup.save.title')}
          isBusy={isBackingUp}
          onPress={clearOutcomeAndBackUp}
        />
      )}
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('common.appName')} />}
      footer={footer}
    >
      <ScrollContent>
        <EmptyState
          illustration={<SnakeIllustration speciesId="western-hognose" />}
          title={t('backup.recovery.title')}
          message={t('backup.recovery.message')}
        >
          <AppText
            selectable
            variant="secondary"
            color="textMuted"
            style={styles.details}
          >
            {String(error)}
          </AppText>
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: { textAlign: 'center' },
});
