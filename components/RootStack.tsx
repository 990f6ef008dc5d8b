import { Stack } from 'expo-router';

import type { UserRole } from '@/lib/api/generated';

const TASK_OPTIONS = { animation: 'slide_from_bottom' } as const;

/** Declares who may open each route. A test fails for a route file that is not listed here. */
export function RootStack({ role }: { role: UserRole | null }) {
  const homeRouteName = role === null ? 'sign-in' : `(${role})`;

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={role === null} redirectTo={homeRouteName}>
        <Stack.Screen name="index" />
        <Stack.Screen name="sign-in" options={{ animation: 'none' }} />
      </Stack.Protected>

      <Stack.Protected guard={role === 'collector'} redirectTo={homeRouteName}>
        <Stack.Screen name="(collector)" />
        <Stack.Screen name="visit/[id]/procedure" options={TASK_OPTIONS} />
        <Stack.Screen name="visit/[id]/geolocate" options={TASK_OPTIONS} />
        <Stack.Screen name="visit/[id]/offer" options={TASK_OPTIONS} />
        <Stack.Screen name="visit/[id]/photos" />
      </Stack.Protected>

      <Stack.Protected guard={role === 'supervisor'} redirectTo={homeRouteName}>
        <Stack.Screen name="(supervisor)" />
        <Stack.Screen name="collector/[id]" />
        <Stack.Screen name="procedure/[id]" />
      </Stack.Protected>

      <Stack.Protected guard={role !== null} redirectTo={homeRouteName}>
        <Stack.Screen name="visit/[id]/index" />
        <Stack.Screen name="photo/[id]" options={{ animation: 'fade' }} />
        <Stack.Screen name="agreement/[procedureId]" />
        <Stack.Screen name="identification" options={TASK_OPTIONS} />
        <Stack.Screen name="change-password" />
      </Stack.Protected>
    </Stack>
  );
}
