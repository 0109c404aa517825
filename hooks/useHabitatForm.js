import {
  getHabitatFormValues,
  validateHabitatForm,
} from '../services/forms/habitatForm';
import { useForm } from './useForm';

/** `fields` is the habitat to start from, or null for blank fields. */
export const useHabitatForm = fields =>
  useForm({
    getFormValues: getHabitatFormValues,
    validateForm: validateHabitatForm,
    fields,
  });
