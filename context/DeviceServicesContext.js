import { createContext, useContext } from 'react';

export const DeviceServicesContext = createContext(null);

export const useDeviceServices = () => useContext(DeviceServicesContext);
