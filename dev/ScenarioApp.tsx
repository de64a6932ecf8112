import { useEffect, useState, type ReactNode } from 'react';
import { Text } from 'react-native';
import { App } from '../src/App';
import { createAppStore } from '../src/store/createAppStore';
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
  const [content, setContent] = useState<ReactNode>(null);

  useEffect(() => {
    createScenarioDependencies(name, host).then(
      dependencies =>
        setContent(
          <App
            dependencies={dependencies}
            appStore={createAppStore(dependencies)}
          />,
        ),
      (error: Error) => setContent(<Text>{error.message}</Text>),
    );
  }, [name, host]);

  return content;
};
