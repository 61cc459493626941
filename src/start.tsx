import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Fragment, type ComponentType, type ReactNode } from 'react';
import type { Ports } from '@/lib/ports';
import { createRuntime } from '@/providers/runtime';
import { RuntimeProvider } from '@/providers/RuntimeProvider';
import { routes } from './routes';

/** Starts the app on an entry point's ports. `Frame` is drawn around it. */
export function startApp(ports: Ports, Frame: ComponentType<{ children: ReactNode }> = Fragment): void {
  const runtime = createRuntime(ports);
  void preventAutoHideAsync();
  registerRootComponent(function Tickquill() {
    return (
      <Frame>
        <RuntimeProvider runtime={runtime}>
          <ExpoRoot context={routes} />
        </RuntimeProvider>
      </Frame>
    );
  });
}
