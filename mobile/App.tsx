import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { PromptProvider } from './src/components/layout/PromptProvider';
import { LaunchGate } from './src/context/LaunchGate';
import { ServicesContext } from './src/context/ServicesContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import { createServices } from './src/services/createServices';

export default function App() {
  const [services] = useState(createServices);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="dark" />
      <ServicesContext value={services}>
        <LaunchGate>
          <PromptProvider>
            <RootNavigator />
          </PromptProvider>
        </LaunchGate>
      </ServicesContext>
    </SafeAreaProvider>
  );
}
