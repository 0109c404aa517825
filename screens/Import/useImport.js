import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { detectLayout } from '../../services/csv/columnMatching';
import { detectFormat } from '../../services/csv/formatDetection';
import { ImportError } from '../../services/csv/ImportError';
import { EXPORT_SHEET_TYPE } from '../../services/csv/sheetFields';
import {
  draftCsvImport,
  openCsvFile,
  planCsvImport,
} from '../../store/csvThunks';

const INTRO_STEP = { name: 'intro' };

/**
 * Runs the import flow, and skips each step that the file does not need. The
 * steps are a stack, so that going back finds the earlier answers:
 *   intro      { error? }
 *   columns    { fileName, table, layout }
 *   questions  { sheet, questions }
 *   snakes     { sheet, draft }
 *   review     { sheet, plan }
 *   done       { plan }
 * `task` is `{ name, progress }` while the next step is being prepared.
 */
export function useImport() {
  const dispatch = useDispatch();
  const { documentPicker } = useDeviceServices();
  const [steps, setSteps] = useState([INTRO_STEP]);
  const [task, setTask] = useState(null);
  const activeRun = useRef(null);
  const step = steps.at(-1);

  function finishRun(nextSteps) {
    activeRun.current = null;
    setTask(null);
    setSteps(nextSteps);
  }

  /** `prepareStep(startTask)` resolves to the next step, or null to stay. */
  async function advanceStep(prepareStep) {
    if (activeRun.current) {
      return;
    }
    const run = {};
    activeRun.current = run;
    const isActive = () => activeRun.current === run;

    function startTask(name) {
      const onProgress = progress => isActive() && setTask({ name, progress });
      onProgress(0);
      return onProgress;
    }

    let nextSteps;
    try {
      const nextStep = await prepareStep(startTask);
      const earlierSteps = step.name === 'intro' ? [INTRO_STEP] : steps;
      nextSteps = nextStep ? [...earlierSteps, nextStep] : steps;
    } catch (cause) {
      const error =
        cause instanceof ImportError
          ? cause
          : new ImportError('csv.fileErrors.unexpected');
      nextSteps = [{ ...INTRO_STEP, error }];
    }
    if (isActive()) {
      finishRun(nextSteps);
    }
  }

  async function prepareReview({ sheet, draft }, startTask) {
    const plan = await dispatch(planCsvImport(draft, startTask('comparing')));
    return { name: 'review', sheet, plan };
  }

  async function prepareSnakes({ sheet }, startTask) {
    const draft = await dispatch(draftCsvImport(sheet, startTask('checking')));
    return draft.fileSnakes.some(fileSnake => fileSnake.needsReview)
      ? { name: 'snakes', sheet, draft }
      : prepareReview({ sheet, draft }, startTask);
  }

  async function prepareQuestions({ table, layout }, startTask) {
    const onProgress = startTask('scanning');
    const { format, questions } = await detectFormat(table, layout, onProgress);
    const sheet = { table, layout, format };
    return questions.length > 0
      ? { name: 'questions', sheet, questions }
      : prepareSnakes({ sheet }, startTask);
  }

  async function prepareColumns(startTask) {
    const file = await documentPicker.pickFile().catch(() => {
      throw new ImportError('csv.fileErrors.unreadable');
    });
    if (!file) {
      return null;
    }
    const table = await dispatch(openCsvFile(file, startTask('reading')));
    const layout = detectLayout(table.headers, table.rows);
    return layout.sheetType === EXPORT_SHEET_TYPE
      ? prepareQuestions({ table, layout }, startTask)
      : { name: 'columns', fileName: file.name, table, layout };
  }

  const stepPreparers = {
    intro: prepareColumns,
    columns: startTask => prepareQuestions(step, startTask),
    questions: startTask => prepareSnakes(step, startTask),
    snakes: startTask => prepareReview(step, startTask),
  };

  return {
    step,
    task,
    canGoBack: steps.length > 1 || task !== null,
    goBack: () => finishRun(task ? steps : steps.slice(0, -1)),
    goForward: () => advanceStep(stepPreparers[step.name]),
    updateStep: changes =>
      setSteps([...steps.slice(0, -1), { ...step, ...changes }]),
    restart: () => setSteps([INTRO_STEP]),
    complete: () => setSteps([{ name: 'done', plan: step.plan }]),
  };
}
