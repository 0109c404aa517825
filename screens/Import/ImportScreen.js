import { useDispatch } from 'react-redux';
import { useConfirm } from '../../hooks/useConfirm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSave } from '../../hooks/useSave';
import { addRecords } from '../../store/collectionThunks';
import ColumnsStep from './ColumnsStep';
import DoneStep from './DoneStep';
import IntroStep from './IntroStep';
import ProgressStep from './ProgressStep';
import QuestionsStep from './QuestionsStep';
import ReviewStep from './ReviewStep';
import SnakesStep from './SnakesStep';
import { useImport } from './useImport';

const INPUT_STEPS = {
  intro: IntroStep,
  columns: ColumnsStep,
  questions: QuestionsStep,
  snakes: SnakesStep,
};

export default function ImportScreen() {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { save, isSaving } = useSave();
  const flow = useImport();
  const { step, task } = flow;

  async function stepBack() {
    const losesInput = step.isEdited && !task;
    if (isSaving) {
      return;
    }
    if (
      !losesInput ||
      (await confirm('common.discard', { isDestructive: true }))
    ) {
      flow.goBack();
    }
  }

  useLeaveGuard({
    isDirty: false,
    onStepBack: flow.canGoBack ? stepBack : null,
  });

  async function savePlan() {
    if (await save(() => dispatch(addRecords(step.plan.records)))) {
      flow.complete();
    }
  }

  if (task) {
    return <ProgressStep task={task} />;
  }
  if (step.name === 'review') {
    return (
      <ReviewStep
        step={step}
        isSaving={isSaving}
        onImport={savePlan}
        onRestart={flow.restart}
      />
    );
  }
  if (step.name === 'done') {
    return <DoneStep step={step} onRestart={flow.restart} />;
  }
  const InputStep = INPUT_STEPS[step.name];
  return (
    <InputStep step={step} onChange={flow.updateStep} onNext={flow.goForward} />
  );
}
