import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  hasMapsApiKey(): boolean;
  isBackgroundRestricted(): boolean;
}

// Codegen skips iOS for a module name that ends in `Android`, so this is null there.
export default TurboModuleRegistry.get<Spec>('AppConfigAndroid');
