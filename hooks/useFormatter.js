import { useContext } from 'react';
import { FormatterContext } from '../context/FormatterContext';

export const useFormatter = () => useContext(FormatterContext);
