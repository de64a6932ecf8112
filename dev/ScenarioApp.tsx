import { useEffect, useState, type ReactNode } from 'react';
import { Text } from 'react-native';
import { App } from '../src/App';
import { startAppStore } from '../src/store/startAppStore';
import type { startScenario } from './scenarios/startScenario';

export const ScenarioApp = ({
  scenario,
}: {
  scenario: ReturnType<typeof startScenario>;
}) => {
  const [content, setContent] = useState<ReactNode>(null);

  useEffect(() => {
    scenario.then(
      ({ dependencies }) =>
        setContent(
          <App
            dependencies={dependencies}
            appStore={startAppStore(dependencies)}
          />,
        ),
      (error: Error) => setContent(<Text>{error.message}</Text>),
    );
  }, [scenario]);

  return content;
};
