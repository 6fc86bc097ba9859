import {createContext, useContext} from 'react';

import type {ServiceContext} from '../services/ServiceContext';

export const ServiceProvider = createContext<ServiceContext | null>(null);

export function useServiceContext(): ServiceContext {
  const context = useContext(ServiceProvider);
  if (context === null) {
    throw new Error('useServiceContext requires a ServiceProvider ancestor.');
  }
  return context;
}
