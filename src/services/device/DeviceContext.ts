import { createContext } from 'react';

import { useRequiredContext } from '@/utils/useRequiredContext';

import type { DeviceServices } from './deviceServices';

export const DeviceContext = createContext<DeviceServices | null>(null);

export function useDevice(): DeviceServices {
  return useRequiredContext(DeviceContext, 'DeviceContext');
}
