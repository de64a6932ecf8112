import { useEffect, useState } from 'react';
import { Text } from 'react-native';
import { App } from '../src/App';
import type { Dependencies } from '../src/types/dependencies.types';
import {
  createScenarioDependencies,
  type ScenarioHost,
} from './scenarios/scenarios';

export const ScenarioApp = ({
  name,
  host,
}: {
  name: string;
  host: ScenarioHost;
}) => {
  const [result, setResult] = useState<Dependencies | Error | null>(null);

  useEffect(() => {
    createScenarioDependencies(name, host).then(setResult, setResult);
  }, [name, host]);

  if (result instanceof Error) {
    return <Text>{result.message}</Text>;
  }
  return result && <App dependencies={result} />;
};
