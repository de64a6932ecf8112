import type { Dependencies } from '../../../../src/types/dependencies.types';
import { pressButton, renderApp } from '../../../renderApp';

export const openSettings = async (dependencies: Dependencies) => {
  await renderApp(dependencies);
  await pressButton('Settings');
};
