import type { ReactNode } from 'react';

export function ImportAnimalsScreen(): ReactNode {
  return null;
}
