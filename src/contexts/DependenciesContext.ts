import { createContext, useContext } from 'react';
import type { Dependencies } from '../types/dependencies.types';

export const DependenciesContext = createContext<Dependencies | null>(null);

export const useDependencies = (): Dependencies => {
  const dependencies = useContext(DependenciesContext);
  if (!dependencies) {
    throw new Error('useDependencies was called outside DependenciesContext');
  }
  return dependencies;
};
