import { createContext } from 'react';

export const FormatterContext = createContext(null);
